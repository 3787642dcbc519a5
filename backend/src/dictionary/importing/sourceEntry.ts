import type { DictionarySourceId, PartOfSpeech, Sense } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';

/** An inflection or another spelling of a headword. */
export interface SourceForm {
  form: string;
  penalty: number;
  /** Defaults to the headword of the entry that lists the form. */
  headword?: string;
  /** Prefers the senses of this part of speech. */
  partOfSpeech?: PartOfSpeech;
  /** Matches only the homographs with this reading. */
  reading?: string;
}

/** What every format's reader produces. With no senses, only the forms are stored. */
export interface SourceEntry {
  lang: Language;
  glossLang: Language;
  headword: string;
  reading?: string;
  score: number;
  senses: Sense[];
  forms: SourceForm[];
  /** Whom to credit, if not only the imported source. */
  sources?: DictionarySourceId[];
}

export type SourceEntries = AsyncIterable<SourceEntry> | Iterable<SourceEntry>;
