import type { View } from 'react-native';

import { playHaptic } from '@/components/haptics';
import type { Token } from '@/text/tokens';

import { groupTokenIndexes } from './cells';
import { findNearestFrameIndex, type Frame, type Point } from './selection';

export interface Drag {
  /** Identifies the sentence, which changes under a drag if the list recycles the row. */
  tokens: Token[];
  frames: Frame[];
  anchor: Token;
  focus: Token;
}

/** Returns the frames of the tokens' views, in the coordinates of its gesture events. */
function measureTokens(container: View, tokens: Token[]): Frame[] {
  const origin = container.getBoundingClientRect();
  const groups = groupTokenIndexes(tokens);
  const views = Array.from(container.children).flatMap((child, index) =>
    groups[index]?.length === 1 ? [child] : Array.from(child.children),
  );
  return views.map((view) => {
    const { x, y, width, height } = view.getBoundingClientRect();
    return { x: x - origin.x, y: y - origin.y, width, height };
  });
}

/**
 * Follows a drag over a container that has one child for each group of `groupTokenIndexes`. Its
 * state is outside React, because several gesture events can arrive between two renders. The views
 * are measured when a drag starts, so rendering pays for no layout event and no frame is ever
 * out of date.
 */
export function createDragTracker(onChange: (drag: Drag | null) => void) {
  let container: View | null = null;
  let drag: Drag | null = null;

  function setContainer(view: View | null): void {
    container = view;
  }

  function setDrag(nextDrag: Drag | null): void {
    drag = nextDrag;
    onChange(nextDrag);
  }

  function startDrag(point: Point, tokens: Token[]): void {
    const frames = container ? measureTokens(container, tokens) : [];
    const token = tokens[findNearestFrameIndex(frames, point)];
    if (!token) return;
    playHaptic('press');
    setDrag({ tokens, frames, anchor: token, focus: token });
  }

  function extendDrag(point: Point): void {
    const focus = drag?.tokens[findNearestFrameIndex(drag.frames, point)];
    if (!drag || !focus || focus === drag.focus) return;
    playHaptic('selection');
    setDrag({ ...drag, focus });
  }

  /** Returns the drag as it was when it ended. */
  function endDrag(): Drag | null {
    const endedDrag = drag;
    setDrag(null);
    return endedDrag;
  }

  return { setContainer, startDrag, extendDrag, endDrag };
}
