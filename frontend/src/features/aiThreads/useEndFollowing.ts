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
  const previousScrollRef = useRef({ offset: 0, endOffset: 0 });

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
    const offset = contentOffset.y;
    const endOffset = contentSize.height - layoutMeasurement.height;
    const previousScroll = previousScrollRef.current;
    previousScrollRef.current = { offset, endOffset };
    // A change of size moves the offset too, and says nothing about what the learner wants.
    if (endOffset !== previousScroll.endOffset) return;
    const distanceToEnd = endOffset - offset;
    if (offset < previousScroll.offset && distanceToEnd > 1) isFollowingRef.current = false;
    else if (distanceToEnd < END_THRESHOLD) isFollowingRef.current = followedId !== undefined;
  }

  return {
    ref: listRef,
    onScroll: handleScroll,
    onContentSizeChange: followEnd,
    onLayout: followEnd,
  };
}
