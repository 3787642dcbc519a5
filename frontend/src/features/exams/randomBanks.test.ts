import { isSpacedLanguage, type Language, LANGUAGES } from '@phrasefinch/contract/languages';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import type { Question } from '@/database/schema/exams';
import { type Item, items } from '@/database/schema/items';
import { createMaterialRepository } from '@/features/materials/materialRepository';
import { addTestDirection, createTestScope } from '@/testing/testScope';

import { type BankEntry, createTestExam, saveBank } from './testing/banks';

const BANK_COUNT = 20;
/** Only the other direction's text has this letter. */
const FOREIGN_LETTER = 'z';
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
/** A and B are words, C is one or more. Brackets mark the item, so there are repeats and gaps. */
const TEMPLATES = ['B [A] C.', '[A] B C.', 'B [A] C A.', 'B [A C] B.', '[A] B [C].'];
/** Few, so that items often share one, and in a script that no sentence has. */
const MEANINGS = ['альфа', 'бета', 'гамма', 'дельта', 'омега', 'сигма'];
const LEMMAS = ['один', 'два', 'три'];

interface RandomExam {
  bank: Item[];
  questions: Question[];
}

function getSeparator(language: Language): string {
  return isSpacedLanguage(language) ? ' ' : '';
}

function createBankArbitrary(language: Language): fc.Arbitrary<BankEntry[]> {
  const separator = getSeparator(language);
  const word = fc.string({
    unit: fc.constantFrom(...ALPHABETS[language]),
    minLength: 4,
    maxLength: 7,
  });
  const entry = fc.record({
    slots: fc.record({
      A: word,
      B: word,
      C: fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(separator)),
      ' ': fc.constant(separator),
    }),
    template: fc.constantFrom(...TEMPLATES),
    meaning: fc.option(fc.constantFrom(...MEANINGS), { nil: undefined }),
    lemma: fc.option(fc.constantFrom(...LEMMAS), { nil: undefined, freq: 2 }),
  });
  return fc
    .uniqueArray(entry, { minLength: 4, maxLength: 25, selector: ({ slots }) => slots.A })
    .map((entries) =>
      entries.map(({ slots, template, ...fields }): BankEntry => [
        template.replace(/[ABC ]/g, (slot) => slots[slot as keyof typeof slots]),
        fields,
      ]),
    );
}

/** Builds 20 questions from `entries`, in an account with another direction of the same language. */
async function createRandomExam(
  targetLang: Language,
  entries: BankEntry[],
  seed: number,
): Promise<RandomExam> {
  const otherScope = await createTestScope({
    baseLang: targetLang === 'de' ? 'fr' : 'de',
    targetLang,
  });
  await saveBank(otherScope, ['zzzz [zzzy] zzzx.', 'zzzz [zzyz] zzzx.', 'zzzz [zyzz] zzzx.']);
  const segments = [{ text: 'zzwz zwzz wzzz zzzw zzww.' }];
  await createMaterialRepository(otherScope).createMaterial({
    type: 'text',
    title: 'Other',
    segments,
  });

  const scope = await addTestDirection(otherScope, {
    baseLang: targetLang === 'en' ? 'es' : 'en',
    targetLang,
  });
  await saveBank(scope, entries);
  const { questions } = await createTestExam(scope, { questionCount: 20 }, seed);
  const bank = await scope.database
    .select()
    .from(items)
    .where(eq(items.directionId, scope.direction.id));
  return { bank, questions };
}

/** Returns the indexes of the options that are the subject, or share its lemma or meaning. */
function findRightIndexes(
  { type, options, surface, meaning, itemId }: Question,
  bank: Item[],
): number[] {
  const lemma = bank.find(({ id }) => id === itemId)?.lemma;
  const equivalents = bank.filter(
    (item) => (meaning && item.meaning === meaning) || (lemma && item.lemma === lemma),
  );
  const rightOptions =
    type === 'meaning'
      ? equivalents.map((item) => item.meaning)
      : [surface, ...equivalents.map((item) => item.surface)];
  return options.flatMap((option, index) => (rightOptions.includes(option) ? index : []));
}

describe.each(LANGUAGES)('an exam from a random bank in %s', (language) => {
  const exams: RandomExam[] = [];
  const listQuestions = () => exams.flatMap(({ questions }) => questions);

  beforeAll(async () => {
    const banks = fc.sample(createBankArbitrary(language), { seed: 1, numRuns: BANK_COUNT });
    for (const [index, entries] of banks.entries())
      exams.push(await createRandomExam(language, entries, index + 1));
  });

  it('has at least 10 questions', () => {
    expect(Math.min(...exams.map(({ questions }) => questions.length))).toBeGreaterThanOrEqual(10);
  });

  it('repeats no question', () => {
    for (const { questions } of exams) {
      const keys = questions.map(({ type, prompt, surface }) => `${type} ${prompt} ${surface}`);
      expect([...new Set(keys)]).toEqual(keys);
    }
  });

  it('has exactly one right option in each question', () => {
    for (const { bank, questions } of exams) {
      for (const question of questions)
        expect(findRightIndexes(question, bank)).toEqual([question.answerIndex]);
    }
  });

  it('has no duplicate option', () => {
    for (const { options } of listQuestions()) expect([...new Set(options)]).toEqual(options);
  });

  it('has no answer visible in its prompt', () => {
    const separator = getSeparator(language);
    for (const { prompt, hint, options, answerIndex } of listQuestions()) {
      expect(`${separator}${prompt} ${hint}`).not.toContain(`${separator}${options[answerIndex]}`);
    }
  });

  it('has nothing from another direction', () => {
    for (const { sentence, options } of listQuestions())
      expect([sentence, ...options].join()).not.toContain(FOREIGN_LETTER);
  });
});
