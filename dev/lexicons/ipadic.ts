import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import kuromoji, {
  type ByteBuffer,
  type ConnectionCosts,
  type TokenInfoDictionary,
} from 'kuromoji';

export interface IpadicEntry {
  surface: string;
  /** IPADIC gives each entry the same context id on its left and on its right. */
  contextId: number;
  cost: number;
  /** The four levels of the tag, joined by commas: "名詞,固有名詞,人名,姓". */
  partOfSpeech: string;
  conjugationType: string;
  conjugationForm: string;
  baseForm: string;
}

export interface Ipadic {
  entries: IpadicEntry[];
  connectionCosts: ConnectionCosts;
  notice: string;
}

/** The fields of kuromoji's loaded dictionary that its type declarations leave out. */
interface LoadedDictionary extends TokenInfoDictionary {
  dictionary: ByteBuffer;
  target_map: Record<string, number[]>;
}

const COST_BYTE_OFFSET = 4;

/** Lists the IPADIC dictionary that kuromoji ships. */
export async function readIpadic(): Promise<Ipadic> {
  const packageUrl = import.meta.resolve('kuromoji/package.json');
  const builder = kuromoji.builder({ dicPath: fileURLToPath(new URL('dict', packageUrl)) });
  const tokenizer = await promisify(builder.build.bind(builder))();
  const loaded = tokenizer.token_info_dictionary as LoadedDictionary;
  const entries = [...new Set(Object.values(loaded.target_map).flat())].map((entryId) => {
    const [surface = '', ...features] = loaded.getFeatures(String(entryId)).split(',');
    const [conjugationType = '', conjugationForm = '', baseForm = ''] = features.slice(4);
    return {
      surface,
      contextId: loaded.dictionary.getShort(entryId),
      cost: loaded.dictionary.getShort(entryId + COST_BYTE_OFFSET),
      partOfSpeech: features.slice(0, 4).join(),
      conjugationType,
      conjugationForm,
      baseForm,
    };
  });
  const { connection_costs: connectionCosts } = tokenizer.viterbi_searcher;
  return {
    entries,
    connectionCosts,
    notice: await readFile(new URL('NOTICE.md', packageUrl), 'utf8'),
  };
}
