import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { playHaptic } from '@/components/haptics';
import type { TextRange } from '@/text/ranges';
import type { Token } from '@/text/tokens';

import { findNearestFrameIndex, type Frame, joinRanges, type Point } from './selection';

export const LONG_PRESS_DURATION_MS = 350;

/** Props that keep a Pressable under the gesture from also reporting the long press as a tap. */
export const LONG_PRESS_GUARD_PROPS = {
  delayLongPress: LONG_PRESS_DURATION_MS - 50,
  onLongPress: () => undefined,
};

interface Drag {
  /** Identifies the sentence, which changes under a drag if the list recycles the row. */
  tokens: Token[];
  frames: Frame[];
  anchor: Token;
  focus: Token;
}

/** Returns the frames of the container's children, in the coordinates of its gesture events. */
function measureChildren(container: View): Frame[] {
  const origin = container.getBoundingClientRect();
  return Array.from(container.children, (child) => {
    const { x, y, width, height } = child.getBoundingClientRect();
    return { x: x - origin.x, y: y - origin.y, width, height };
  });
}

/**
 * Selects a span by long press and drag, in a container that has one child for each of `tokens`.
 * The gesture fails if the finger moves before the press is long enough, which leaves that touch
 * to the scroll view. The children are measured when a drag starts, so rendering pays for no
 * layout event and no frame is ever out of date.
 */
export function useSpanGesture(tokens: Token[], onSelectSpan: (range: TextRange) => void) {
  const containerRef = useRef<View>(null);
  // Several gesture events can arrive between two renders, so the handlers read the ref.
  const dragRef = useRef<Drag | null>(null);
  const [renderedDrag, setRenderedDrag] = useState<Drag | null>(null);

  function setDrag(drag: Drag | null): void {
    dragRef.current = drag;
    setRenderedDrag(drag);
  }

  function startDrag(point: Point): void {
    if (!containerRef.current) return;
    const frames = measureChildren(containerRef.current);
    const token = tokens[findNearestFrameIndex(frames, point)];
    if (!token) return;
    playHaptic('press');
    setDrag({ tokens, frames, anchor: token, focus: token });
  }

  function extendDrag(point: Point): void {
    const drag = dragRef.current;
    const focus = drag?.tokens[findNearestFrameIndex(drag.frames, point)];
    if (!drag || !focus || focus === drag.focus) return;
    playHaptic('selection');
    setDrag({ ...drag, focus });
  }

  function endDrag(_point: Point, isReleased: boolean): void {
    const drag = dragRef.current;
    setDrag(null);
    if (isReleased && drag?.tokens === tokens) onSelectSpan(joinRanges(drag.anchor, drag.focus));
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .maxPointers(1)
    .runOnJS(true)
    .onStart(startDrag)
    .onUpdate(extendDrag)
    .onEnd(endDrag);

  const draggedRange =
    renderedDrag?.tokens === tokens ? joinRanges(renderedDrag.anchor, renderedDrag.focus) : null;
  return { gesture, containerRef, draggedRange };
}
