import type { UsageQuestion } from '@phrasefinch/contract/ai';
import { isSpacedLanguage, type Language, LANGUAGES } from '@phrasefinch/contract/languages';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { exams } from '@/database/schema/exams';
import { type Item, items } from '@/database/schema/items';
import { createMaterialRepository } from '@/features/materials/materialRepository';
import { addTestDirection, createTestScope } from '@/testing/testScope';

import { createExam } from './createExam';
import type { ExamWithQuestions } from './examRepository';
import { type BankEntry, createTestExam, FOUR_WORDS, saveBank } from './testing/banks';

const USAGE_OPTIONS = [
  'It is the first one.',
  'It is the second one.',
  'It is the third one.',
  'It is the fourth one.',
];

function createUsageQuestion(
  itemIndex: number,
  overrides: Partial<UsageQuestion> = {},
): UsageQuestion {
  return { itemIndex, options: USAGE_OPTIONS, answerIndex: 1, explanation: '', ...overrides };
}

function listUsageAnswers({ questions }: ExamWithQuestions) {
  return questions
    .filter(({ type }) => type === 'usage')
    .map(({ options, answerIndex }) => options[answerIndex]);
}

async function createBankScope() {
  const scope = await createTestScope();
  await saveBank(scope, FOUR_WORDS);
  return scope;
}

it('asks about unsaved words of the materials in 2 of 10 questions', async () => {
  const scope = await createBankScope();
  const segments = [{ text: 'The baker kneaded rye loaves beside a glowing oven.' }];
  await createMaterialRepository(scope).createMaterial({ type: 'text', title: 'Bakery', segments });
  const { questions } = await createTestExam(scope);
  expect(questions.filter(({ isUnsavedToken }) => isUnsavedToken)).toHaveLength(2);
});

it('reuses the generated questions of an exam in a practice', async () => {
  const scope = await createBankScope();
  await createTestExam(scope, {
    kind: 'exam',
    fetchUsageQuestions: async () => [createUsageQuestion(0)],
  });
  expect(listUsageAnswers(await createTestExam(scope))).toEqual(['It is the second one.']);
});

it.each<[string, Partial<UsageQuestion>]>([
  ['an answerIndex out of range', { answerIndex: 4 }],
  ['an itemIndex out of range', { itemIndex: 9 }],
  ['duplicate options', { options: ['One is.', 'Two is.', 'two is.', 'Six is.'] }],
  [
    'a far longer answer',
    { options: ['One is.', 'This one is much longer.', 'Two is.', 'Six is.'] },
  ],
])('replaces a generated question with %s by a local one', async (_name, overrides) => {
  const exam = await createTestExam(await createBankScope(), {
    kind: 'exam',
    fetchUsageQuestions: async () => [createUsageQuestion(0, overrides), createUsageQuestion(1)],
  });
  expect({ total: exam.total, usageAnswers: listUsageAnswers(exam) }).toEqual({
    total: 10,
    usageAnswers: ['It is the second one.'],
  });
});

it('stores nothing when generation fails', async () => {
  const scope = await createBankScope();
  const fetchUsageQuestions = () => Promise.reject(new Error('offline'));
  await expect(
    createExam(scope, { kind: 'exam', questionCount: 10, fetchUsageQuestions }),
  ).rejects.toThrow('offline');
  expect(await scope.database.$count(exams)).toBe(0);
});

describe.each(LANGUAGES)('a random bank in %s', (language) => {
  const ALPHABETS: Record<Language, string> = {
    en: 'abeknost',
    es: 'aeñolsáí',
    fr: 'aeéèlrsç',
    de: 'aäeßnrtü',
    ja: '学校生天気かなカナ',
    ko: '가나다학교생물',
    'zh-Hant': '學校生天氣書車',
    'zh-Hans': '学校生天气书车',
  };
  const separator = isSpacedLanguage(language) ? ' ' : '';
  const wordArbitrary = fc.string({
    unit: fc.constantFrom(...ALPHABETS[language]),
    minLength: 4,
    maxLength: 7,
  });
  /** Few meanings and lemmas, so that items often share one. */
  const entryArbitrary = fc.record({
    words: fc.array(wordArbitrary, { minLength: 3, maxLength: 6 }),
    template: fc.constantFrom('B [A] C', '[A] B C', 'B [A] C A', 'B [A C] B', '[A] B [C]'),
    meaning: fc.option(fc.constantFrom('альфа', 'бета', 'гамма', 'дельта', 'омега', 'сигма'), {
      nil: undefined,
    }),
    lemma: fc.option(fc.constantFrom('один', 'два', 'три'), { nil: undefined, freq: 2 }),
  });
  const bankArbitrary = fc.uniqueArray(entryArbitrary, {
    minLength: 4,
    maxLength: 25,
    selector: ({ words }) => words[0],
  });

  async function checkRandomExams(check: (exam: ExamWithQuestions, bank: Item[]) => void) {
    const property = fc.asyncProperty(
      bankArbitrary,
      fc.integer({ min: 1, max: 2 ** 30 }),
      async (entries, seed) => {
        const otherScope = await createTestScope({
          baseLang: language === 'de' ? 'fr' : 'de',
          targetLang: language,
        });
        await saveBank(otherScope, ['zzzz [zzzy] zzzx.', 'zzzz [zzyz] zzzx.', 'zzzz [zyzz] zzzx.']);
        const segments = [{ text: 'zzwz zwzz wzzz zzzw zzww.' }];
        await createMaterialRepository(otherScope).createMaterial({
          type: 'text',
          title: 'Other',
          segments,
        });
        const scope = await addTestDirection(otherScope, {
          baseLang: language === 'en' ? 'es' : 'en',
          targetLang: language,
        });

        const bankEntries = entries.map(
          ({ words: [first, second, ...rest], template, ...fields }): BankEntry => {
            const parts = { A: first, B: second, C: rest.join(separator), ' ': separator };
            return [
              `${template.replace(/[ABC ]/g, (slot) => parts[slot as keyof typeof parts] ?? '')}.`,
              fields,
            ];
          },
        );
        await saveBank(scope, bankEntries);
        const rows = await scope.database
          .select()
          .from(items)
          .where(eq(items.directionId, scope.direction.id));
        check(await createTestExam(scope, { questionCount: 20 }, seed), rows);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 10 });
  }

  it('has exactly one right option', () =>
    checkRandomExams(({ questions }, bank) => {
      for (const { type, options, answerIndex, surface, meaning, itemId } of questions) {
        const lemma = bank.find(({ id }) => id === itemId)?.lemma;
        const equivalents = bank.filter(
          (item) => (meaning && item.meaning === meaning) || (lemma && item.lemma === lemma),
        );
        const rightTexts =
          type === 'meaning' ? [meaning] : [surface, ...equivalents.map((item) => item.surface)];
        expect(
          options.flatMap((option, index) => (rightTexts.includes(option) ? index : [])),
        ).toEqual([answerIndex]);
      }
    }));

  it('has no duplicate option', () =>
    checkRandomExams(({ questions }) => {
      for (const { options } of questions) expect([...new Set(options)]).toEqual(options);
    }));

  it('has no answer visible in its prompt', () =>
    checkRandomExams(({ questions }) => {
      for (const { prompt, hint, options, answerIndex } of questions) {
        expect(`${separator}${prompt} ${hint}`).not.toContain(
          `${separator}${options[answerIndex]}`,
        );
      }
    }));

  it('has nothing from another direction', () =>
    checkRandomExams(({ questions }) => {
      expect(
        questions.flatMap(({ sentence, options }) => [sentence, ...options]).join(),
      ).not.toContain('z');
    }));

  it('has at least 10 questions, all different', () =>
    checkRandomExams(({ questions }) => {
      const keys = new Set(
        questions.map(({ type, prompt, surface }) => `${type} ${prompt} ${surface}`),
      );
      expect(keys.size).toBe(questions.length);
      expect(keys.size).toBeGreaterThanOrEqual(10);
    }));
});
