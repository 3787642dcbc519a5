import { type AnkiNote, formatAnkiLine } from './ankiFormat';

const EMPTY_NOTE: AnkiNote = {
  surface: 'word',
  meaning: null,
  reading: null,
  note: null,
  context: null,
};

it('writes five columns with the item in bold in its sentence', () => {
  const context = { sentence: 'It was called off.', ranges: [{ start: 7, end: 17 }] };
  expect(
    formatAnkiLine({
      surface: 'called off',
      meaning: '取消',
      reading: 'kɔːld',
      note: 'passive',
      context,
    }),
  ).toBe('called off\t取消\tkɔːld\tpassive\tIt was <b>called off</b>.\n');
});

it.each([
  ['a tab', 'a\tb', 'a&#9;b'],
  ['quotes', '"a"', '&#34;a&#34;'],
  ['line breaks', 'a\r\nb\nc', 'a<br>b<br>c'],
  ['HTML', '<i>&amp;', '&#60;i&#62;&#38;amp;'],
  ['a leading equals sign', '=1+1', '&#61;1+1'],
  ['a leading number sign', '#deck:x', '&#35;deck:x'],
  ['a sound tag', '[sound:a.mp3]', '&#91;sound:a.mp3]'],
])('keeps %s as text', (_, surface, expected) => {
  expect(formatAnkiLine({ ...EMPTY_NOTE, surface })).toBe(`${expected}\t\t\t\t\n`);
});
