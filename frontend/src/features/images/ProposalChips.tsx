import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import type { ItemKind } from '@/database/schema/items';
import { getSpanKind } from '@/features/bank/saveItem';
import { useDirection } from '@/features/directions/activeDirection';
import { createSurface } from '@/text/ranges';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { getProposalSpan, type ImagePage, type Proposal } from './imagePage';

interface ProposalChipsProps {
  page: ImagePage;
  kind: ItemKind;
  onToggle: (proposal: Proposal) => void;
  onCorrect: (proposal: Proposal) => void;
}

/** The page's proposals of one kind. */
export function ProposalChips({ page, kind, onToggle, onCorrect }: ProposalChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useDirection().targetLang;
  const proposals = page.proposals.filter(
    (proposal) => getSpanKind(getProposalSpan(page, proposal), language) === kind,
  );
  if (proposals.length === 0) return null;
  return (
    <>
      <SectionLabel label={t(`images.kinds.${kind}`)} />
      <View style={styles.chips}>
        {proposals.map((proposal) => (
          <Touchable
            key={proposal.id}
            role="checkbox"
            aria-checked={proposal.isSelected}
            accessibilityActions={[{ name: 'longpress', label: t('images.correct') }]}
            onAccessibilityAction={() => onCorrect(proposal)}
            onPress={() => onToggle(proposal)}
            onLongPress={() => onCorrect(proposal)}
            style={[styles.chip, proposal.isSelected && styles.selectedChip]}
          >
            <Icon
              name={proposal.isSelected ? 'checkmark' : 'add'}
              size={18}
              color={proposal.isSelected ? 'onPrimary' : 'textSecondary'}
            />
            <AppText
              variant="bodyLarge"
              weight="medium"
              color={proposal.isSelected ? 'onPrimary' : 'textPrimary'}
              language={language}
              style={styles.label}
            >
              {createSurface(getProposalSpan(page, proposal).sentence, proposal.ranges)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  label: { flexShrink: 1 },
  selectedChip: { backgroundColor: colors.primary },
}));
