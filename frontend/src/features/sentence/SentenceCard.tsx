import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useDirection } from '@/features/directions/activeDirection';
import { SelectableSentence } from '@/features/saving/SelectableSentence';
import type { useSpanSaving } from '@/features/saving/useSpanSaving';

import type { SentenceDetail } from './sentenceRepository';

interface SentenceCardProps {
  detail: SentenceDetail;
  spanSaving: ReturnType<typeof useSpanSaving>;
}

export function SentenceCard({
  detail: { sentence, segmentId, translation },
  spanSaving,
}: SentenceCardProps) {
  const { t } = useTranslation();
  const { baseLang } = useDirection();
  const source = { sentence, segmentId };
  return (
    <Card>
      <SelectableSentence
        sentence={sentence}
        variant="chips"
        onTapToken={(token) => spanSaving.openDictionary({ ...source, ranges: [token] })}
        onSelectSpan={(range) => spanSaving.saveSpan({ ...source, ranges: [range] })}
        onRequestAdjust={() => spanSaving.openAdjust(source)}
      />
      {translation !== null && <AppText language={baseLang}>{translation}</AppText>}
      <AppText variant="secondary" color="textSecondary">
        {t('sentence.hint')}
      </AppText>
    </Card>
  );
}
