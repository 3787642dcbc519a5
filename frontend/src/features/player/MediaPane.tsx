import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Touchable } from '@/components/Touchable';
import { useColors } from '@/theme/useTheme';

import type { PlayerController } from './playerController';

const ASPECT_RATIO = 16 / 9;
/** Fractions of the window's height, which leave room for the lines on a short phone. */
const MAX_HEIGHT_FRACTIONS = { normal: 0.26, shadowing: 0.18, enlarged: 0.52 };

function usePaneStyle(size: keyof typeof MAX_HEIGHT_FRACTIONS) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const maxHeight = height * MAX_HEIGHT_FRACTIONS[size];
  return {
    height: Math.round(size === 'enlarged' ? maxHeight : Math.min(width / ASPECT_RATIO, maxHeight)),
    backgroundColor: colors.mediaBackdrop,
  };
}

export function VideoPane({ controller }: { controller: PlayerController }) {
  const videoView = useStore(controller.store, (state) => state.media?.videoView);
  const isShadowing = useStore(controller.store, (state) => state.isShadowing);
  const paneStyle = usePaneStyle(isShadowing ? 'shadowing' : 'normal');
  return (
    <View aria-hidden style={paneStyle}>
      {videoView}
    </View>
  );
}

export function ImagePane({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const paneStyle = usePaneStyle(isEnlarged ? 'enlarged' : 'normal');
  return (
    <Touchable
      aria-label={t(isEnlarged ? 'player.shrinkImage' : 'player.enlargeImage')}
      onPress={() => setIsEnlarged(!isEnlarged)}
      style={paneStyle}
    >
      <Image source={{ uri }} alt="" contentFit="contain" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}
