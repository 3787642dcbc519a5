import { MAX_MEDIA_BYTES } from '@phrasefinch/contract/limits';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { TextButton } from '@/components/TextButton';
import { formatBytes, formatTimestamp } from '@/i18n/format';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { FileField } from './FileField';
import { MATERIAL_APPEARANCES } from './materialAppearance';
import { PickedFileRow } from './PickedFileRow';
import type { PickedMedia } from './pickFiles';
import { useMediaPick } from './useFilePicks';

interface MediaFieldProps {
  type: PickedMedia['type'];
  media: PickedMedia | null;
  onChange: (media: PickedMedia) => void;
}

function formatDetails({ durationMs, sizeBytes }: PickedMedia): string {
  const duration = formatTimestamp(durationMs);
  return sizeBytes === null ? duration : `${duration} · ${formatBytes(sizeBytes)}`;
}

export function MediaField({ type, media, onChange }: MediaFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pick = useMediaPick(type, onChange);
  const { icon, tone } = MATERIAL_APPEARANCES[media?.type ?? type];
  return (
    <FileField
      type={type}
      label={t(`materials.types.${type}`)}
      hint={t(`materials.form.${type}Hint`, { limit: formatBytes(MAX_MEDIA_BYTES) })}
      pick={pick}
    >
      {media && (
        <>
          {media.thumbnailUri && (
            <Image source={media.thumbnailUri} accessibilityLabel="" style={styles.thumbnail} />
          )}
          <PickedFileRow
            name={media.name}
            details={formatDetails(media)}
            leading={!media.thumbnailUri && <IconTile icon={icon} tone={tone} size={48} />}
            action={<TextButton label={t('materials.form.change')} onPress={pick.startPick} />}
          />
        </>
      )}
    </FileField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { aspectRatio: 2.2, borderRadius: radius.md, backgroundColor: colors.mediaBackdrop },
}));
