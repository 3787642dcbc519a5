import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_THRESHOLD = 48;

/**
 * Keeps a list at its end while content grows or the keyboard opens, until the learner scrolls up.
 * A new `followedId` resumes following. While it is undefined, the list is left alone.
 */
export function useEndFollowing<Row>(followedId: string | undefined) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const isFollowingRef = useRef(false);
  const previousOffsetRef = useRef(0);

  function followEnd() {
    if (isFollowingRef.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    isFollowingRef.current = followedId !== undefined;
    followEnd();
  }, [followedId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >= contentSize.height - END_THRESHOLD;
    if (isAtEnd) isFollowingRef.current = followedId !== undefined;
    else if (contentOffset.y < previousOffsetRef.current) isFollowingRef.current = false;
    previousOffsetRef.current = contentOffset.y;
  }

  return {
    ref: listRef,
    onScroll: handleScroll,
    onContentSizeChange: followEnd,
    onLayout: followEnd,
  };
}
