import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/theme/metrics';

interface ChartCardProps {
  title: string;
  /** A pill beside the title. */
  badge?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, badge, children }: ChartCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
        {badge}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
