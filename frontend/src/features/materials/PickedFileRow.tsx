import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/metrics';

interface PickedFileRowProps {
  name: string;
  details: string;
  leading: ReactNode;
  action: ReactNode;
}

export function PickedFileRow({ name, details, leading, action }: PickedFileRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {details}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
