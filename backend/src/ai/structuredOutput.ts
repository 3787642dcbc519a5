import { jsonrepair } from 'jsonrepair';
import type OpenAI from 'openai';
import { z } from 'zod';

import type { ReplyPart } from './chatModel';
import { HttpError } from '../http/errors';

/** Matches the content of a code fence that opens before the JSON does. It may be unclosed. */
const CODE_FENCE_PATTERN = /^[^{`]*```\w*([^]*?)(?:```[^`]*)?$/;

/** Asks for `{ [listName]: entry[] }`. Servers may ignore this, so replies are still validated. */
export function createListFormat(
  listName: string,
  entrySchema: z.ZodType,
): OpenAI.ResponseFormatJSONSchema {
  const schema = z.toJSONSchema(z.object({ [listName]: z.array(entrySchema) }));
  return { type: 'json_schema', json_schema: { name: listName, schema, strict: true } };
}

function parseList(text: string, listName: string): unknown[] {
  try {
    const json = jsonrepair(CODE_FENCE_PATTERN.exec(text)?.[1] ?? text);
    const reply = z.record(z.string(), z.unknown()).parse(JSON.parse(json));
    return z.array(z.unknown()).parse(reply[listName]);
  } catch (cause) {
    throw new HttpError('modelFailed', `The reply is not JSON with a "${listName}" list`, {
      cause,
    });
  }
}

/** Reads a reply to `createListFormat`. A truncated reply keeps its complete entries. */
export async function readList(
  reply: AsyncIterable<ReplyPart>,
  listName: string,
): Promise<{ entries: unknown[]; isTruncated: boolean }> {
  let text = '';
  let isTruncated = false;
  for await (const part of reply) {
    if (part.type === 'text') text += part.text;
    else isTruncated = part.isTruncated;
  }
  const entries = parseList(text, listName);
  return { entries: isTruncated ? entries.slice(0, -1) : entries, isTruncated };
}

/** Validates each entry on its own, so that a malformed one does not lose the others. */
export function parseValidEntries<Entry>(entries: unknown[], schema: z.ZodType<Entry>): Entry[] {
  return entries.flatMap((entry) => {
    const result = schema.safeParse(entry);
    return result.success ? [result.data] : [];
  });
}
