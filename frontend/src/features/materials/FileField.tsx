import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useTheme';

import { MATERIAL_APPEARANCES } from './materialAppearance';
import type { FilePick } from './useFilePicks';

interface FileFieldProps {
  type: 'subtitle' | 'audio' | 'video';
  label: string;
  hint: string;
  isOptional?: boolean;
  pick: FilePick;
  /** The picked file's preview. Without one, the field is a button that opens the picker. */
  children: ReactNode;
}

export function FileField({ type, label, hint, isOptional, pick, children }: FileFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { icon, tone } = MATERIAL_APPEARANCES[type];
  const isPreviewShown = Boolean(children) && !pick.isBusy;
  const action = t(`materials.form.choose.${type}`);
  return (
    <View style={styles.field}>
      <SectionLabel label={label} />
      {isPreviewShown ? (
        <View style={styles.preview}>{children}</View>
      ) : (
        <Touchable
          aria-busy={pick.isBusy}
          onPress={pick.startPick}
          style={[styles.target, isOptional ? styles.rowTarget : styles.largeTarget]}
        >
          {pick.isBusy ? (
            <ActivityIndicator color={colors.accent} aria-hidden />
          ) : (
            <IconTile icon={icon} tone={tone} size={isOptional ? 36 : 48} />
          )}
          <View style={styles.text}>
            <AppText variant="rowTitle" color="onPrimarySoft" isCentered={!isOptional}>
              {pick.isBusy ? t('materials.form.reading') : action}
            </AppText>
            <AppText variant="secondary" color="textSecondary" isCentered={!isOptional}>
              {hint}
            </AppText>
          </View>
        </Touchable>
      )}
      {pick.errorMessage !== null && <Notice tone="danger" message={pick.errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  preview: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  target: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  rowTarget: { minHeight: 68, flexDirection: 'row' },
  largeTarget: { minHeight: 168, justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
