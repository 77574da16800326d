import { z } from 'zod';

/** Low, because the task is to reword and not to invent. */
const TEMPERATURE = 0.3;
/** About twice the longest report. It stops a model that repeats itself from holding a slot. */
const MAX_OUTPUT_TOKENS = 700;

export interface JsonPrompt {
  systemMessage: string;
  userMessage: string;
  /** JSON Schema of the reply. */
  replySchema: object;
}

const completionSchema = z.object({
  // content is null when a reasoning model spends every token before it answers.
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })).min(1),
});

/** Accepts a server's address alone, its /v1 base or the endpoint itself. */
export function resolveCompletionUrl(configuredUrl: string): string {
  const url = new URL(configuredUrl);
  const prefix = url.pathname.replace(/(\/v1(\/chat\/completions)?)?\/*$/, '');
  url.pathname = `${prefix}/v1/chat/completions`;
  return url.href;
}

export function buildCompletionRequest(modelName: string, prompt: JsonPrompt): object {
  return {
    model: modelName,
    messages: [
      { role: 'system', content: prompt.systemMessage },
      { role: 'user', content: prompt.userMessage },
    ],
    // llama.cpp and Ollama both read response_format.json_schema.schema. llama.cpp's README also
    // shows the schema one level higher, where its parser ignores it.
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'reply', strict: true, schema: prompt.replySchema },
    },
    temperature: TEMPERATURE,
    max_tokens: MAX_OUTPUT_TOKENS,
    stream: false,
  };
}

/** Returns the text of the first choice, or null if the body is not a chat completion. */
export function readCompletionContent(body: unknown): string | null {
  const { success, data } = completionSchema.safeParse(body);
  return success ? (data.choices[0].message.content ?? '') : null;
}
