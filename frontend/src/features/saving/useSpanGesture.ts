import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { TextRange } from '@/text/ranges';
import type { Token } from '@/text/tokens';

import { createDragTracker, type Drag } from './dragTracker';
import { joinRanges } from './selection';

export const LONG_PRESS_DURATION_MS = 350;

/** Props that keep a Pressable under the gesture from also reporting the long press as a tap. */
export const LONG_PRESS_GUARD_PROPS = {
  delayLongPress: LONG_PRESS_DURATION_MS - 50,
  onLongPress: () => undefined,
};

function getDraggedRange(drag: Drag | null, tokens: Token[]): TextRange | null {
  return drag?.tokens === tokens ? joinRanges(drag.anchor, drag.focus) : null;
}

/**
 * Selects a span of `tokens` by long press and drag. The gesture fails if the finger moves before
 * the press is long enough, which leaves that touch to the scroll view.
 */
export function useSpanGesture(tokens: Token[], onSelectSpan: (range: TextRange) => void) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [{ setContainer, startDrag, extendDrag, endDrag }] = useState(() =>
    createDragTracker(setDrag),
  );

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .maxPointers(1)
    .runOnJS(true)
    .onStart((point) => startDrag(point, tokens))
    .onUpdate((point) => extendDrag(point))
    .onEnd((_point, isReleased) => {
      const range = getDraggedRange(endDrag(), tokens);
      if (isReleased && range) onSelectSpan(range);
    });

  return { gesture, setContainer, draggedRange: getDraggedRange(drag, tokens) };
}
