import { MAX_AI_SURFACE_LENGTH } from '@phrasefinch/contract/ai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { MarkedSentence } from '@/components/MarkedSentence';
import { Sheet } from '@/components/Sheet';
import { TextEditSheet } from '@/components/TextEditSheet';
import { useDirection } from '@/features/directions/activeDirection';
import { AdjustSheet } from '@/features/saving/AdjustSheet';

import {
  correctSpelling,
  getOuterRange,
  getProposalSpan,
  type ImagePage,
  type Proposal,
  updateProposal,
} from './imagePage';

interface CorrectionSheetsProps {
  page: ImagePage;
  proposal: Proposal;
  onCorrect: (page: ImagePage) => void;
  onClose: () => void;
}

/** Corrects one proposal: its spelling, or which words of the sentence it covers. */
export function CorrectionSheets({ page, proposal, onCorrect, onClose }: CorrectionSheetsProps) {
  const { t } = useTranslation();
  const language = useDirection().targetLang;
  const [step, setStep] = useState<'menu' | 'spelling' | 'span'>('menu');
  const span = getProposalSpan(page, proposal);
  const { start, end } = getOuterRange(proposal);

  switch (step) {
    case 'menu':
      return (
        <Sheet title={t('images.correct')} onClose={onClose}>
          <MarkedSentence
            sentence={span.sentence}
            ranges={span.ranges}
            variant="reading"
            language={language}
          />
          <ListGroup isPlain>
            <ListRow
              icon="create"
              title={t('images.fixSpelling')}
              onPress={() => setStep('spelling')}
            />
            <ListRow
              icon="resize"
              tone="violet"
              title={t('images.changeSpan')}
              onPress={() => setStep('span')}
            />
          </ListGroup>
        </Sheet>
      );
    case 'spelling':
      return (
        <TextEditSheet
          title={t('images.fixSpelling')}
          label={t('images.spelling')}
          initialText={span.sentence.slice(start, end)}
          maxLength={MAX_AI_SURFACE_LENGTH}
          isRequired
          isSaving={false}
          onSave={(text) => onCorrect(correctSpelling(page, proposal, text))}
          onClose={onClose}
        />
      );
    case 'span':
      return (
        <AdjustSheet
          span={span}
          isSaving={false}
          onSave={({ ranges }) =>
            onCorrect(
              updateProposal(page, proposal.id, { ranges, meaning: undefined, isSelected: true }),
            )
          }
          onClose={onClose}
        />
      );
  }
}
