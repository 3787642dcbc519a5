import { type Extraction, extractionSchema } from '@phrasefinch/contract/ai';
import { describe, expect, it } from 'vitest';

import { parseExtraction } from './extraction';
import { createAiTestContext } from './testing/aiTestContext';
import { readFailure } from './testing/aiTestServer';
import { PNG_BASE64 } from './testing/mediaFixtures';
import { sendTokens } from './testing/scriptedModelServer';

describe('POST /ai/extract', () => {
  const context = createAiTestContext({ AI_VISION_MODEL: 'vision-model' });
  const REPLY =
    '{"sentences":[{"text":"They are ripe.","words":[{"surface":"ripe","meaning":"熟"}]}]}';

  function sendImage(image = PNG_BASE64): Promise<Response> {
    const body = { image, baseLang: 'zh-Hant', targetLang: 'en' };
    return context.client.sendRequest('/ai/extract', body);
  }

  async function extractWithReply(reply: string, finishReason?: string): Promise<Extraction> {
    context.model.setScript(sendTokens([reply], finishReason));
    return extractionSchema.parse(await (await sendImage()).json());
  }

  it('returns sentences and words, and costs one request', async () => {
    expect(await extractWithReply(REPLY)).toMatchObject({
      sentences: ['They are ripe.'],
      words: [{ surface: 'ripe', meaning: '熟', sentenceIndex: 0, start: 9, end: 13 }],
      isTruncated: false,
      usage: { used: 1 },
    });
  });

  it('accepts an image without languages', async () => {
    context.model.setScript(sendTokens([REPLY]));
    const response = await context.client.sendRequest('/ai/extract', { image: PNG_BASE64 });
    expect(await response.json()).toMatchObject({ words: [{ surface: 'ripe' }] });
  });

  it('sends the image to the vision model as a data URL', async () => {
    await extractWithReply(REPLY);
    expect(JSON.parse(context.model.requests[0]?.body ?? '')).toMatchObject({
      model: 'vision-model',
      messages: [
        {},
        { content: [{}, { image_url: { url: `data:image/png;base64,${PNG_BASE64}` } }] },
      ],
    });
  });

  it.each([
    ['a code fence', `\`\`\`json\n${REPLY}\n\`\`\``],
    ['a code fence within prose', `Here it is:\n\`\`\`json\n${REPLY}\n\`\`\`\nAnything else?`],
    ['a reply that starts with reasoning', `<think>{"a":1}</think>${REPLY}`],
  ])('reads JSON in %s', async (_name, reply) => {
    expect((await extractWithReply(reply)).sentences).toEqual(['They are ripe.']);
  });

  it('keeps the complete sentences of a truncated reply', async () => {
    const reply = '{"sentences":[{"text":"One.","words":[]},{"text":"The second is cu';
    expect(await extractWithReply(reply, 'length')).toMatchObject({
      sentences: ['One.'],
      isTruncated: true,
    });
  });

  it('returns no sentences for an image without text', async () => {
    expect((await extractWithReply('{"sentences":[]}')).sentences).toEqual([]);
  });

  it.each(['I cannot see images.', '{"sentences":[1,2]}'])('answers 502 to %s', async (reply) => {
    context.model.setScript(sendTokens([reply]));
    expect(await readFailure(await sendImage())).toEqual([502, 'modelFailed']);
  });

  it.each([
    ['text', 'bm90IGFuIGltYWdl'],
    ['a URL', 'http://localhost/photo.png'],
    ['a truncated archive', 'UEsDBBQAAAAIAA=='],
  ])('answers 415 to %s', async (_name, image) => {
    expect(await readFailure(await sendImage(image))).toEqual([415, 'unsupportedMediaType']);
  });

  it('accepts an image of 6 MB', async () => {
    context.model.setScript(sendTokens([REPLY]));
    const image = Buffer.concat([Buffer.from(PNG_BASE64, 'base64')], 6_000_000);
    expect((await sendImage(image.toString('base64'))).status).toBe(200);
  });
});

describe('parseExtraction', () => {
  it.each([
    ['en', 'Sell out? It’s late.', "sell out? it's", ['Sell out? It’s']],
    ['en', 'We sold out.', 'sell out', []],
    ['en', 'They installed it.', 'stall', []],
    ['en', 'Use C++ (now).', 'C++ (now)', ['C++ (now)']],
    ['fr', 'C’est l’été.', 'été', ['été']],
    ['ja', '桃は食べごろです。', '食べごろ', ['食べごろ']],
    ['ko', '저 노점은 비싸요.', '노점', ['노점']],
  ] as const)(
    'in %s, "%s" with the proposal "%s" gives %j',
    (language, text, surface, expected) => {
      const { words } = parseExtraction([{ text, words: [{ surface }] }], language);
      expect(words.map((word) => word.surface)).toEqual(expected);
    },
  );

  it('counts offsets in UTF-16 code units', () => {
    const { words } = parseExtraction([{ text: '🍑 ripe', words: [{ surface: 'ripe' }] }], 'en');
    expect(words).toMatchObject([{ start: 3, end: 7 }]);
  });

  it('proposes a repeated word once', () => {
    const entries = ['Ripe figs.', 'So ripe.'].map((text) => ({
      text,
      words: [{ surface: 'ripe' }],
    }));
    expect(parseExtraction(entries, 'en').words).toMatchObject([{ sentenceIndex: 0 }]);
  });
});
