import { type QuestionsRequest, USAGE_OPTION_COUNT } from '@phrasefinch/contract/ai';
import { z } from 'zod';

import { DATA_RULE, formatPromptData, LANGUAGE_NAMES } from './promptData';
import type { ChatRequest } from '../chatModel';
import { createListFormat } from '../structuredOutput';

const TEMPERATURE = 0.5;

const RESPONSE_FORMAT = createListFormat(
  'questions',
  z.object({
    itemIndex: z.number(),
    correct: z.string(),
    incorrect: z.array(z.string()),
    explanation: z.string(),
  }),
);

export function buildQuestionsRequest(request: QuestionsRequest): ChatRequest {
  const { baseLang, targetLang } = request;
  const instructions = `You write usage-judgement questions for a learner of ${LANGUAGE_NAMES[targetLang]}, who must pick the one sentence that uses an item correctly. Write one question for each of "items", and copy its "itemIndex".

- "correct" is a new, natural sentence that uses the item in the sense that it has in the item's "sentence".
- "incorrect" is a list of exactly ${USAGE_OPTION_COUNT - 1} sentences that misuse the item as learners do: in the wrong meaning, collocation or construction. Every native speaker must reject each of them, under every sense of the item. The rest of each sentence is flawless.
- Every sentence contains the item's "surface" letter for letter. "…" in a surface stands for other words.
- The sentences are alike in length and tone, with no bold, numbering or other hint.
- "explanation" is one sentence in ${LANGUAGE_NAMES[baseLang]} on how the item is used. It does not refer to the order of the sentences.

Reply with JSON alone: {"questions":[{"itemIndex":0,"correct":"…","incorrect":["…","…","…"],"explanation":"…"}]}.

${DATA_RULE}`;
  const items = request.items.map((item, itemIndex) => ({ itemIndex, ...item }));

  return {
    purpose: 'questions',
    temperature: TEMPERATURE,
    responseFormat: RESPONSE_FORMAT,
    messages: [
      { role: 'system', content: instructions },
      {
        role: 'user',
        content: formatPromptData({ task: 'questions', baseLang, targetLang, items }),
      },
    ],
  };
}
