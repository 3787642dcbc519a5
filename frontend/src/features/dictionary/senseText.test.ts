import { createSenseText } from './senseText';

it('shows a definition in place of the gloss that was cut from it', () => {
  const sense = { gloss: 'to use; to spend', definition: 'to use (time); to spend', examples: [] };
  expect(createSenseText(sense)).toEqual({
    parts: [
      { text: 'to use ', isAside: false },
      { text: '(time)', isAside: true },
      { text: '; to spend', isAside: false },
    ],
    definition: undefined,
  });
});

it('keeps a definition that explains the gloss', () => {
  const sense = { gloss: 'eat', definition: 'To put food into one’s mouth.', examples: [] };
  expect(createSenseText(sense)).toEqual({
    parts: [{ text: 'eat', isAside: false }],
    definition: 'To put food into one’s mouth.',
  });
});
