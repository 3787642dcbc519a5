import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Touchable } from '@/components/Touchable';
import { useColors } from '@/theme/useTheme';

import { clampNumber } from './playbackRules';
import type { PlayerController } from './playerController';

const ASPECT_RATIO = 16 / 9;
/** Fractions of the window's height. */
const MAX_HEIGHT_FRACTION = 0.26;
const ENLARGED_HEIGHT_FRACTION = 0.52;
/** The height of the system bars, the header, the shadow panel and one line. */
const SHADOWING_RESERVED_HEIGHT = 490;

function usePaneStyle(size: 'normal' | 'shadowing' | 'enlarged') {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const normalHeight = Math.min(width / ASPECT_RATIO, height * MAX_HEIGHT_FRACTION);
  const heights = {
    normal: normalHeight,
    shadowing: clampNumber(height - SHADOWING_RESERVED_HEIGHT, 0, normalHeight),
    enlarged: height * ENLARGED_HEIGHT_FRACTION,
  };
  return { height: heights[size], backgroundColor: colors.mediaBackdrop };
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
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />
      </View>
    </Touchable>
  );
}
