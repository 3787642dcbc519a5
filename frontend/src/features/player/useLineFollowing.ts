import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/services/services';

import { isLineVisible } from './playbackRules';
import type { PlayerStore } from './playerState';

/** Covers the momentum that follows a flick. */
const IDLE_AFTER_TOUCH_MS = 2_000;
/** Keeps the previous line in view above the current one. */
const CURRENT_LINE_VIEW_POSITION = 0.3;

/**
 * Scrolls along with the current line, except while the learner touches the list or has scrolled
 * the line out of view.
 */
export function useLineFollowing(store: PlayerStore) {
  const { getNow } = useServices();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<number>>(null);
  const idleTimeRef = useRef(0);

  const scrollToCurrentLine = useCallback(() => {
    const index = store.getState().segmentIndex;
    void listRef.current?.scrollToIndex({
      index,
      viewPosition: CURRENT_LINE_VIEW_POSITION,
      animated: !isMotionReduced && isLineVisible(store.getState(), index),
    });
  }, [store, isMotionReduced]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const isRequested = state.scrollRequestCount !== previousState.scrollRequestCount;
        if (isRequested) idleTimeRef.current = 0;
        const isFollowed =
          state.segmentIndex !== previousState.segmentIndex &&
          getNow() >= idleTimeRef.current &&
          isLineVisible(state, previousState.segmentIndex);
        if (isRequested || isFollowed) scrollToCurrentLine();
      }),
    [store, getNow, scrollToCurrentLine],
  );

  const handleTouchStart = useCallback(() => {
    idleTimeRef.current = Infinity;
  }, []);

  /** A scroll or a selection cancels the touch natively, so the end of each must call this too. */
  const handleTouchEnd = useCallback(() => {
    idleTimeRef.current = getNow() + IDLE_AFTER_TOUCH_MS;
  }, [getNow]);

  return { listRef, scrollToCurrentLine, handleTouchStart, handleTouchEnd };
}
