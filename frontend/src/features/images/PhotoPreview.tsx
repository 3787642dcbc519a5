import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function PhotoPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Image
      source={{ uri }}
      alt={t('images.photo')}
      accessibilityLabel={t('images.photo')}
      contentFit="contain"
      style={styles.photo}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    width: '100%',
    aspectRatio: 16 / 10,
    borderRadius: radius.lg,
    backgroundColor: colors.mediaBackdrop,
  },
}));
