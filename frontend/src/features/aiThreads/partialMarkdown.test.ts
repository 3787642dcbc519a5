import { closeOpenBold } from './partialMarkdown';

describe('closeOpenBold', () => {
  it.each([
    ['Try **make do', 'Try **make do**'],
    ['Try **make ', 'Try **make**'],
    ['Try **make*', 'Try **make**'],
    ['Try **make**', 'Try **make**'],
    ['Try **', 'Try'],
    ['**One**\n\nTwo', '**One**\n\nTwo'],
  ])('turns %j into %j', (markdown, expected) => {
    expect(closeOpenBold(markdown)).toBe(expected);
  });
});
