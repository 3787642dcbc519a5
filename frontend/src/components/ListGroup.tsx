import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Card } from './Card';
import { SectionLabel } from './SectionLabel';
import { Separator } from './Separator';

interface ListGroupProps {
  label?: string;
  /** Leaves out the card, for rows inside a sheet. */
  isPlain?: boolean;
  children: ReactNode;
}

/** A short list of rows with separators between them. */
export function ListGroup({ label, isPlain, children }: ListGroupProps) {
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Separator />}
      {row}
    </Fragment>
  ));
  return (
    <View style={styles.group}>
      {label !== undefined && <SectionLabel label={label} />}
      {isPlain ? <View>{rows}</View> : <Card style={styles.card}>{rows}</Card>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs, gap: 0 },
});
