import { z } from 'zod';

const tagsSchema = z.array(z.string()).default([]);
const linksSchema = z.array(z.object({ word: z.string().default('') })).default([]);

/** Read first, since most records of a full dump are in other languages. A redirect has no code. */
export const wiktextractLanguageSchema = z.object({
  lang_code: z.string().trim().toLowerCase().nullish(),
});

/** The fields that the importer reads. Editions differ, so all but the word are optional. */
export const wiktextractRecordSchema = z.object({
  word: z.string(),
  pos: z.string().default(''),
  senses: z
    .array(
      z.object({
        glosses: z.array(z.string()).default([]),
        tags: tagsSchema,
        form_of: linksSchema,
        alt_of: linksSchema,
        examples: z
          .array(
            z.object({
              text: z.string().default(''),
              translation: z.string().optional(),
              english: z.string().optional(),
              ref: z.string().optional(),
            }),
          )
          .default([]),
      }),
    )
    .default([]),
  forms: z
    .array(
      z.object({
        form: z.string().default(''),
        tags: tagsSchema,
        ruby: z.array(z.array(z.string())).optional(),
      }),
    )
    .default([]),
  sounds: z
    .array(
      z.object({
        ipa: z.string().optional(),
        zh_pron: z.string().optional(),
        hangeul: z.string().optional(),
        other: z.string().optional(),
        tags: tagsSchema,
      }),
    )
    .default([]),
});
export type WiktextractRecord = z.infer<typeof wiktextractRecordSchema>;
export type WiktextractSense = WiktextractRecord['senses'][number];
