import { Image } from 'expo-image';

import { IconTile } from '@/components/IconTile';
import { useDatabaseQuery } from '@/database/queries';
import type { Material } from '@/database/schema/materials';
import { getThumbnailPath } from '@/features/storage/accountFiles';
import { findMediaUri } from '@/features/storage/findMediaUri';
import { useStorageDependencies } from '@/features/storage/useStorageDependencies';
import { createThemedStyles } from '@/theme/useTheme';

import { MATERIAL_APPEARANCES } from './materialAppearance';

export const THUMBNAIL_SIZE = 48;

/** The photo of an image, a frame of a video, or else the type's icon. */
export function MaterialThumbnail({ material }: { material: Material }) {
  const styles = useStyles();
  const { scope, fileStore } = useStorageDependencies();
  const { id, type, localUri } = material;
  const { data: uri } = useDatabaseQuery(['thumbnail', id, type, localUri], async () => {
    if (type === 'image') return findMediaUri(fileStore, material);
    return type === 'video' ? fileStore.findUri(getThumbnailPath(scope.accountId, id)) : null;
  });
  const { icon, tone } = MATERIAL_APPEARANCES[type];
  if (!uri) return <IconTile icon={icon} tone={tone} size={THUMBNAIL_SIZE} />;
  return <Image source={uri} recyclingKey={id} accessibilityLabel="" style={styles.image} />;
}

const useStyles = createThemedStyles((colors) => ({
  image: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: THUMBNAIL_SIZE * 0.3,
    backgroundColor: colors.track,
  },
}));
