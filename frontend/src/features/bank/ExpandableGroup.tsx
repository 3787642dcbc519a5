import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { TextButton } from '@/components/TextButton';

const ROWS_PER_EXPANSION = 20;

interface ExpandableGroupProps<Row> {
  label: string;
  rows: Row[];
  initialRowCount: number;
  /** Returns an element with a key. */
  renderRow: (row: Row) => ReactElement;
}

/** A ListGroup that starts with its first rows, and shows more on request. */
export function ExpandableGroup<Row>({
  label,
  rows,
  initialRowCount,
  renderRow,
}: ExpandableGroupProps<Row>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (rows.length === 0) return null;
  return (
    <ListGroup label={label}>
      {rows.slice(0, rowCount).map(renderRow)}
      {rows.length > rowCount && (
        <TextButton
          label={t('bank.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
        />
      )}
    </ListGroup>
  );
}
