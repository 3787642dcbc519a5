import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { invalidateDatabaseQueries, useDatabaseMutation } from '@/database/queries';
import { createItemRepository } from '@/features/bank/itemRepository';
import type { SaveResult, SentenceSource, Span } from '@/features/bank/saveItem';
import { DictionaryCard } from '@/features/dictionary/DictionaryCard';
import { useRepository } from '@/features/directions/activeDirection';

import { AdjustSheet } from './AdjustSheet';
import { useConfirmedSpanStore } from './confirmedSpanStore';
import { SaveConfirmationPanel } from './SaveConfirmationPanel';

interface SpanSaving {
  /** These three keep their identity between renders. */
  saveSpan: (span: Span) => void;
  openAdjust: (source: SentenceSource) => void;
  openDictionary: (span: Span) => void;
  /** The BottomPanel with Undo, Adjust and Look up, or null. Render it in place of the screen's own bottom panel. */
  confirmationPanel: ReactNode;
  /** The Adjust sheet and the Dictionary Card. Always render it. */
  sheets: ReactNode;
}

interface Confirmation {
  span: Span;
  result: SaveResult;
}

interface Adjustment {
  span: Span;
  /** The save that the adjusted span replaces. */
  replacedSave?: SaveResult;
}

export function useSpanSaving(): SpanSaving {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const repository = useRepository(createItemRepository);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [adjustment, setAdjustment] = useState<Adjustment | null>(null);
  const [dictionarySpan, setDictionarySpan] = useState<Span | null>(null);

  function showConfirmation(result: SaveResult, span: Span) {
    playHaptic('success');
    setConfirmation({ span, result });
    setAdjustment(null);
  }

  // Not useDatabaseMutation, which would drop a second span while the first one is being saved.
  const { mutate: saveSpan } = useMutation({
    mutationFn: (span: Span) => repository.saveSpan(span),
    onSuccess: (result, span) => {
      showConfirmation(result, span);
      void invalidateDatabaseQueries(queryClient);
    },
  });
  const adjustedSave = useDatabaseMutation(
    ({ span, replacedSave }: Adjustment) => repository.saveSpan(span, replacedSave),
    { onSuccess: (result, { span }) => showConfirmation(result, span) },
  );
  const undo = useDatabaseMutation(repository.undoSave, {
    onSuccess: () => {
      AccessibilityInfo.announceForAccessibility(t('saving.undone'));
      setConfirmation(null);
    },
  });

  // Another screen can review or delete the item, after which Undo would no longer be an undo.
  useFocusEffect(useCallback(() => () => setConfirmation(null), []));
  useFocusEffect(
    useCallback(() => {
      useConfirmedSpanStore.setState({ span: confirmation?.span ?? null });
      return () => useConfirmedSpanStore.setState({ span: null });
    }, [confirmation]),
  );

  const openAdjust = useCallback(({ sentence, segmentId }: SentenceSource) => {
    setAdjustment({ span: { sentence, segmentId, ranges: [] } });
  }, []);

  const confirmationPanel = confirmation && (
    <SaveConfirmationPanel
      result={confirmation.result}
      onUndo={() => undo.mutate(confirmation.result)}
      onAdjust={() => setAdjustment({ span: confirmation.span, replacedSave: confirmation.result })}
      onLookUp={() => setDictionarySpan(confirmation.span)}
      onDismiss={() => setConfirmation(null)}
    />
  );

  const sheets = (
    <>
      {adjustment && (
        <AdjustSheet
          span={adjustment.span}
          isSaving={adjustedSave.isPending}
          onSave={(span) => adjustedSave.mutate({ ...adjustment, span })}
          onClose={() => setAdjustment(null)}
        />
      )}
      {dictionarySpan && (
        <DictionaryCard span={dictionarySpan} onClose={() => setDictionarySpan(null)} />
      )}
    </>
  );

  return { saveSpan, openAdjust, openDictionary: setDictionarySpan, confirmationPanel, sheets };
}
