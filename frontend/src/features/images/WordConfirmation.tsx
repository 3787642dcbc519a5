import type { Extraction } from '@phrasefinch/contract/ai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { useDatabaseMutation } from '@/database/queries';
import { useDirectionScope } from '@/features/directions/activeDirection';
import { useAppNavigation } from '@/navigation/routes';

import { CorrectionSheets } from './CorrectionSheets';
import {
  createImagePage,
  type ImagePage,
  type Proposal,
  setAllSelected,
  updateProposal,
} from './imagePage';
import { PhotoPreview } from './PhotoPreview';
import { ProposalChips } from './ProposalChips';
import { saveImagePage } from './saveImagePage';

interface WordConfirmationProps {
  materialId: string;
  photoUri: string;
  extraction: Extraction;
}

export function WordConfirmation({ materialId, photoUri, extraction }: WordConfirmationProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scope = useDirectionScope();
  const [page, setPage] = useState(() => createImagePage(extraction));
  const [correctedProposal, setCorrectedProposal] = useState<Proposal | null>(null);
  const allowLeaving = useLeaveConfirmation(true, {
    title: t('images.leaveTitle'),
    message: t('images.leaveMessage'),
    confirmLabel: t('images.leave'),
  });
  const saving = useDatabaseMutation(() => saveImagePage(scope, materialId, page), {
    onSuccess: () => {
      allowLeaving();
      navigation.replace('Player', { materialId });
    },
  });

  const selectedCount = page.proposals.filter(({ isSelected }) => isSelected).length;
  const isAllSelected = selectedCount === page.proposals.length;

  function toggleProposal({ id, isSelected }: Proposal) {
    setPage(updateProposal(page, id, { isSelected: !isSelected }));
  }

  function applyCorrection(correctedPage: ImagePage) {
    setPage(correctedPage);
    setCorrectedProposal(null);
  }

  return (
    <ScrollScreen
      surface="card"
      header={<ScreenHeader title={t('images.chooseWords')} />}
      footer={
        <BlockButton
          label={
            selectedCount > 0
              ? t('images.saveAndOpen', { count: selectedCount })
              : t('images.openText')
          }
          isLoading={saving.isPending}
          onPress={saving.mutate}
        />
      }
    >
      <PhotoPreview uri={photoUri} />
      {extraction.isTruncated && <Notice message={t('images.truncated')} />}
      {page.proposals.length === 0 ? (
        <Notice tone="primary" icon="information-circle" message={t('images.noProposals')} />
      ) : (
        <>
          <View style={styles.heading}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {t('images.foundCount', { count: page.proposals.length })}
            </AppText>
            <TextButton
              label={t(isAllSelected ? 'images.selectNone' : 'images.selectAll')}
              onPress={() => setPage(setAllSelected(page, !isAllSelected))}
            />
          </View>
          <ProposalChips
            page={page}
            kind="phrase"
            onToggle={toggleProposal}
            onCorrect={setCorrectedProposal}
          />
          <ProposalChips
            page={page}
            kind="word"
            onToggle={toggleProposal}
            onCorrect={setCorrectedProposal}
          />
          <AppText variant="secondary" color="textSecondary">
            {t('images.hint')}
          </AppText>
        </>
      )}
      {correctedProposal && (
        <CorrectionSheets
          page={page}
          proposal={correctedProposal}
          onCorrect={applyCorrection}
          onClose={() => setCorrectedProposal(null)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
