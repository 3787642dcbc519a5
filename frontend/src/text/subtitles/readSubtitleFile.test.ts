import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import fc from 'fast-check';

import { MAX_SUBTITLE_BYTES, readSubtitleFile, type SubtitleCue } from './readSubtitleFile';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 23);
}

function formatCues(cues: SubtitleCue[], isNumbered = true): string {
  return cues
    .map(({ text, startMs, endMs }, index) => {
      const timing = `${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}`;
      return `${isNumbered ? `${index + 1}\n` : ''}${timing}\n${text}\n`;
    })
    .join('\n');
}

/** Leaves a second between cues, so that none continues another. */
function createCues(texts: string[]): SubtitleCue[] {
  return texts.map((text, index) => ({ text, startMs: index * 2001, endMs: index * 2001 + 1000 }));
}

describe('encodings', () => {
  it.each([
    ['big5', '我們今天晚上一起去看電影，好不好？|這個問題我還沒有想過。|他的中文說得很好。'],
    ['gbk', '我们今天晚上一起去看电影，好不好？|这个问题我还没有想过。|他的中文说得很好。'],
    ['shift_jis', '今夜いっしょに映画を見ませんか。|それは考えていませんでした。'],
    ['euc-kr', '오늘 저녁에 같이 영화를 볼까요?|그 문제는 아직 생각하지 않았어요.'],
  ])('reads %s', (encoding, texts) => {
    const cues = createCues(texts.split('|'));
    const bytes = createMultibyteEncoder(encoding)(formatCues(cues));
    expect(readSubtitleFile(bytes, 'en').cues).toEqual(cues);
  });

  it('detects the encoding of text that follows 100 KB of ASCII', () => {
    const asciiTexts = Array.from({ length: 2_000 }, (_, index) => `This is line ${index}.`);
    const text = '我們今天晚上一起去看電影，好不好？這個問題我還沒有想過。他的中文說得很好。';
    const bytes = createMultibyteEncoder('big5')(formatCues(createCues([...asciiTexts, text])));
    expect(readSubtitleFile(bytes, 'en').cues.at(-1)?.text).toBe(text);
  });

  it('reads a long UTF-8 file whose sample ends inside a character', () => {
    for (const padding of ['a', 'aa', 'aaa']) {
      const cues = createCues([padding + '電影'.repeat(10_000)]);
      expect(readSubtitleFile(Buffer.from(formatCues(cues)), 'zh-Hant').cues).toEqual(cues);
    }
  });

  it('reads UTF-8 with a single accented letter', () => {
    const cues = createCues(['the café']);
    expect(readSubtitleFile(Buffer.from(formatCues(cues)), 'en').cues).toEqual(cues);
  });

  it('reads Windows-1252 punctuation', () => {
    const source = formatCues(createCues(['C\x92est le café de la gare, à côté de l\x92école.']));
    expect(readSubtitleFile(Buffer.from(source, 'latin1'), 'fr').cues[0]?.text).toBe(
      'C’est le café de la gare, à côté de l’école.',
    );
  });

  it.each([
    ['UTF-8 with a byte order mark', (source: string) => Buffer.from(`\ufeff${source}`)],
    ['UTF-16LE', (source: string) => Buffer.from(`\ufeff${source}`, 'utf16le')],
    ['UTF-16BE without a mark', (source: string) => Buffer.from(source, 'utf16le').swap16()],
  ])('reads %s', (_, encodeText) => {
    const cues = createCues(['¿Qué tal? 😀']);
    expect(readSubtitleFile(encodeText(formatCues(cues)), 'es').cues).toEqual(cues);
  });
});

describe('size', () => {
  it('finds no cue in an empty file', () => {
    expect(readSubtitleFile(new Uint8Array(), 'en')).toEqual({ cues: [], skippedCueCount: 0 });
  });

  it('rejects a file over 5 MB', () => {
    expect(() => readSubtitleFile(new Uint8Array(MAX_SUBTITLE_BYTES + 1), 'en')).toThrow(
      'bytes.length must be at most 5000000, received 5000001',
    );
  });
});

describe('properties', () => {
  const sentenceArbitrary = fc
    .array(fc.constantFrom('the', 'café', '42', '<3', 'a&b', '-->', '{x}', '😀', '¿qué?'), {
      minLength: 1,
      maxLength: 6,
    })
    .map((words) => words.join(' '));
  const cuesArbitrary = fc.array(sentenceArbitrary, { maxLength: 12 }).map(createCues);
  const fragmentArbitrary = fc.constantFrom(
    ...['\n', '\n\n', '\r', ' ', '7', 'word', '漢', 'かな', 'WEBVTT', 'NOTE', '-->', '\0', '&#10;'],
    ...['<i>', '<', '>', '<ruby>', '<rt>', '{\\', '}', '\\N'],
    ...['\n00:01.000 --> 00:02.000\n', '\n00:02.000 --> 00:03.000\n', '\n0:09,0 --> 0:01,0\n'],
  );

  it('reads back any written file', () => {
    fc.assert(
      fc.property(
        cuesArbitrary,
        fc.constantFrom('', 'WEBVTT\n\n'),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.boolean(),
        (cues, header, lineBreak, isNumbered) => {
          const source = (header + formatCues(cues, isNumbered)).replaceAll('\n', lineBreak);
          expect(readSubtitleFile(Buffer.from(source), 'en')).toEqual({ cues, skippedCueCount: 0 });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores the order and repetition of cues', () => {
    fc.assert(
      fc.property(cuesArbitrary, (cues) => {
        const source = formatCues([...cues, ...cues].reverse());
        expect(readSubtitleFile(Buffer.from(source), 'en').cues).toEqual(cues);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives sorted, trimmed, single-line cues for any mix of syntax', () => {
    fc.assert(
      fc.property(fc.array(fragmentArbitrary, { maxLength: 60, size: 'max' }), (fragments) => {
        const { cues } = readSubtitleFile(Buffer.from(fragments.join('')), 'ja');
        cues.forEach((cue, index) => {
          expect(cue.text).toMatch(/^\S(?:.*\S)?$/);
          expect(cue.text).not.toContain('\0');
          expect(cue.endMs).toBeGreaterThanOrEqual(cue.startMs);
          expect(cue.startMs).toBeGreaterThanOrEqual(cues[index - 1]?.startMs ?? 0);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds no cue in random bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (bytes) => {
        expect(readSubtitleFile(bytes, 'en').cues).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
