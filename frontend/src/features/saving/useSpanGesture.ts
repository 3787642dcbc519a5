import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { playHaptic } from '@/components/haptics';
import type { TextRange } from '@/text/ranges';
import type { Token } from '@/text/tokens';

import { findNearestFrameIndex, type Frame, joinRanges, type Point } from './selection';

export const LONG_PRESS_DURATION_MS = 350;

const UNREACHABLE_FRAME: Frame = { x: Infinity, y: Infinity, width: 0, height: 0 };

interface Selection {
  /** Identifies the sentence, which changes under a drag if the list recycles the row. */
  tokens: Token[];
  anchor: Token;
  focus: Token;
}

interface Drag {
  tokens: Token[];
  frames: Promise<Frame[]>;
  selection: Selection | null;
}

function measureFrame(view: View | null | undefined, container: View | null): Promise<Frame> {
  return new Promise((resolve) => {
    if (!view || !container) {
      resolve(UNREACHABLE_FRAME);
      return;
    }
    view.measureLayout(
      container,
      (x, y, width, height) => resolve({ x, y, width, height }),
      () => resolve(UNREACHABLE_FRAME),
    );
  });
}

/**
 * Selects a span of `tokens` by long press and drag. The gesture fails if the finger moves before
 * the press is long enough, which leaves that touch to the scroll view. Cells are measured when a
 * drag starts, so rendering pays for no layout event and no frame is ever out of date.
 */
export function useSpanGesture(tokens: Token[], onSelectSpan: (range: TextRange) => void) {
  const containerRef = useRef<View>(null);
  const cellViewsRef = useRef<(View | null)[]>([]);
  const dragRef = useRef<Drag | null>(null);
  const [selection, setSelection] = useState<Selection | null>(null);

  function setCellView(index: number, view: View | null): void {
    cellViewsRef.current[index] = view;
  }

  async function extendSelection(point: Point): Promise<void> {
    const drag = dragRef.current;
    if (!drag) return;
    const focus = drag.tokens[findNearestFrameIndex(await drag.frames, point)];
    if (!focus || focus === drag.selection?.focus) return;
    playHaptic(drag.selection ? 'selection' : 'press');
    drag.selection = { tokens: drag.tokens, anchor: drag.selection?.anchor ?? focus, focus };
    setSelection(drag.selection);
  }

  function startDrag(point: Point): void {
    const frames = Promise.all(
      tokens.map((_, index) => measureFrame(cellViewsRef.current[index], containerRef.current)),
    );
    dragRef.current = { tokens, frames, selection: null };
    void extendSelection(point);
  }

  async function endDrag(isReleased: boolean): Promise<void> {
    const drag = dragRef.current;
    if (!drag) return;
    dragRef.current = null;
    // Moves that are still waiting for the frames apply first.
    await drag.frames;
    setSelection(null);
    if (isReleased && drag.selection && drag.tokens === tokens) {
      onSelectSpan(joinRanges(drag.selection.anchor, drag.selection.focus));
    }
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .maxPointers(1)
    .runOnJS(true)
    .onStart(startDrag)
    .onUpdate((event) => void extendSelection(event))
    .onEnd((_event, isReleased) => void endDrag(isReleased));

  const draggedRange =
    selection?.tokens === tokens ? joinRanges(selection.anchor, selection.focus) : null;
  return { gesture, containerRef, setCellView, draggedRange };
}

/** Props that keep a Pressable under the gesture from also reporting the long press as a tap. */
export const LONG_PRESS_GUARD_PROPS = {
  delayLongPress: LONG_PRESS_DURATION_MS - 50,
  onLongPress: () => undefined,
};
