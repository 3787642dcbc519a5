import * as Haptics from 'expo-haptics';
import type { View } from 'react-native';

import { tokenizeSentence } from '@/text/tokens';

import { createDragTracker } from './dragTracker';

jest.mock('expo-haptics');

const TOKENS = tokenizeSentence('make do with', 'en');

function createElement(x: number, y: number) {
  return { getBoundingClientRect: () => ({ x, y, width: 50, height: 28 }) };
}

/** Starts on "make", in a container at (60, 300) whose third word has wrapped. */
function startTrackedDrag() {
  const tracker = createDragTracker(() => undefined);
  const children = [createElement(60, 300), createElement(110, 300), createElement(60, 328)];
  tracker.setContainer({ ...createElement(60, 300), children } as unknown as View);
  tracker.startDrag({ x: 10, y: 10 }, TOKENS);
  return tracker;
}

describe('createDragTracker', () => {
  beforeEach(() => jest.clearAllMocks());

  it('follows the finger to a wrapped line, in the coordinates of the container', () => {
    const tracker = startTrackedDrag();
    tracker.extendDrag({ x: 10, y: 40 });
    expect(tracker.endDrag()).toMatchObject({ anchor: { text: 'make' }, focus: { text: 'with' } });
  });

  it('ticks once for each word that the finger enters', () => {
    const tracker = startTrackedDrag();
    for (const x of [20, 60, 70, 80]) tracker.extendDrag({ x, y: 10 });
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('tells an elided word from the word that shares its view', () => {
    const tracker = createDragTracker(() => undefined);
    const children = [{ children: [createElement(0, 0), createElement(50, 0)] }];
    tracker.setContainer({ ...createElement(0, 0), children } as unknown as View);
    tracker.startDrag({ x: 60, y: 10 }, tokenizeSentence('l’été', 'fr'));
    expect(tracker.endDrag()).toMatchObject({ anchor: { text: 'été' } });
  });

  it('reports an ended drag only once', () => {
    const tracker = startTrackedDrag();
    tracker.endDrag();
    expect(tracker.endDrag()).toBeNull();
  });
});
