import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { formatPastDay } from '@/i18n/format';
import type { Tone } from '@/theme/colors';

import type { HistoryEntry } from './learningRepository';

const ENTRY_ICONS: Record<HistoryEntry['type'], { icon: IconName; tone: Tone }> = {
  saved: { icon: 'bookmark', tone: 'primary' },
  reveal: { icon: 'eye', tone: 'warning' },
  revisit: { icon: 'repeat', tone: 'primary' },
  revealFreeRevisit: { icon: 'checkmark', tone: 'success' },
  pronounce: { icon: 'volume-high', tone: 'violet' },
  detail: { icon: 'book', tone: 'neutral' },
  examCorrect: { icon: 'school', tone: 'success' },
  examWrong: { icon: 'close', tone: 'danger' },
};

export function HistoryRow({ entry, now }: { entry: HistoryEntry; now: number }) {
  const { t } = useTranslation();
  const { type, at, chosenOption } = entry;
  return (
    <ListRow
      {...ENTRY_ICONS[type]}
      title={t(`bank.events.${type}`)}
      subtitle={chosenOption && t('bank.chosenOption', { option: chosenOption })}
      value={formatPastDay(at, now)}
    />
  );
}
