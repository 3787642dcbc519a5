import {
  createTranscriptSegments,
  getFileExtension,
  suggestFileTitle,
  suggestTextTitle,
} from './materialRules';

describe('suggestTextTitle', () => {
  it.each([
    ['a heading', 'Why we sleep badly\n\nMost of us put it off.', 'Why we sleep badly'],
    ['a Markdown heading', '## Sleep\n\nMost of us put it off.', 'Sleep'],
    ['the first sentence', '\n Dr. Reyes slept. Then she woke.', 'Dr. Reyes slept'],
    ['nothing for whitespace', ' \n\t ', ''],
  ])('returns %s', (_, text, expectedTitle) => {
    expect(suggestTextTitle(text, 'en')).toBe(expectedTitle);
  });

  it('cuts a long sentence between words', () => {
    const text = 'We tell ourselves that one more episode will do no harm whatsoever to anyone.';
    expect(suggestTextTitle(text, 'en')).toBe(
      'We tell ourselves that one more episode will do no harm…',
    );
  });

  it('does not cut inside an emoji', () => {
    expect(suggestTextTitle(`${'あ'.repeat(58)}😀です`, 'ja')).toBe(`${'あ'.repeat(58)}…`);
  });
});

describe('suggestFileTitle', () => {
  it.each([
    ['island-bakery.mp4', 'Island bakery'],
    ['Night.Shift.S01E02.srt', 'Night Shift S01E02'],
    ['Dr. No - part 1.mp3', 'Dr. No - part 1'],
    ['.srt', '.srt'],
  ])('turns %s into %s', (fileName, expectedTitle) => {
    expect(suggestFileTitle(fileName)).toBe(expectedTitle);
  });

  it('stays within 120 characters', () => {
    expect(suggestFileTitle(`${'a'.repeat(200)}.srt`)).toHaveLength(120);
  });
});

describe('getFileExtension', () => {
  it.each([
    ['Talk.MP3', 'mp3'],
    ['recording', null],
    ['Dr. No', null],
  ])('reads %s as %s', (fileName, expectedExtension) => {
    expect(getFileExtension(fileName)).toBe(expectedExtension);
  });
});

describe('createTranscriptSegments', () => {
  it('splits plain text into untimed sentences', () => {
    expect(createTranscriptSegments('Hello there. Come in.', 'en')).toEqual([
      { text: 'Hello there.' },
      { text: 'Come in.' },
    ]);
  });

  it('keeps the times of pasted subtitles', () => {
    expect(createTranscriptSegments('1\n00:00:01,000 --> 00:00:02,000\nHello.', 'en')).toEqual([
      { text: 'Hello.', startMs: 1_000, endMs: 2_000 },
    ]);
  });
});
