import type { Language } from '@phrasefinch/contract/languages';

import type { Question } from '@/database/schema/exams';
import type { Item } from '@/database/schema/items';
import type { SentenceSource, Span } from '@/features/bank/saveItem';
import type { Token } from '@/text/tokens';

/** What a question is about: an item in one of its contexts, or a span of a material. */
export interface Subject extends Span, Pick<Item, 'lemma' | 'reading' | 'meaning'> {
  itemId: string | null;
  /** As `sentence` writes it. */
  surface: string;
}

export interface ItemSubject extends Subject {
  itemId: string;
  priority: number;
}

export interface TokenizedLine extends SentenceSource {
  tokens: Token[];
}

/** A question that a model wrote. Its options are sentences that contain the item. */
export interface GeneratedQuestion extends Pick<
  Question,
  'options' | 'answerIndex' | 'explanation'
> {
  itemId: string;
}

/** A sample of one direction, from which all of an exam's questions are built. */
export interface QuestionSource {
  language: Language;
  items: ItemSubject[];
  lines: TokenizedLine[];
  /** The content words of `lines` that are not in the bank. */
  unsavedWords: Subject[];
  generatedQuestions: GeneratedQuestion[];
}

export type QuestionDraft = Omit<
  Question,
  'id' | 'examId' | 'index' | 'chosenIndex' | 'answeredAt'
>;
