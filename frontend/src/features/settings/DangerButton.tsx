import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/theme/metrics';

interface DangerButtonProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A quiet button in its own card, for an action that ends the session. */
export function DangerButton(props: DangerButtonProps) {
  return (
    <Card style={styles.card}>
      <TextButton {...props} color="danger" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
