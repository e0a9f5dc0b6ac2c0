import OpenAI from 'openai';
import { z } from 'zod';

/** An OpenAI-compatible chat completions endpoint. */
export interface ModelConfig {
  baseUrl: string;
  name: string;
  apiKey?: string | null | undefined;
}

/** The endpoint was unreachable, answered with an error, or did not finish before the abort. */
export class ModelError extends Error {
  override readonly name = 'ModelError';
}

export type CompletionRequest = Pick<
  OpenAI.ChatCompletionCreateParamsNonStreaming,
  'messages' | 'response_format'
>;

export interface ModelClient {
  /** Resolves to null when the model refuses or runs out of tokens. */
  requestCompletion(request: CompletionRequest, signal: AbortSignal): Promise<string | null>;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

const INCOMPLETE_FINISH_REASONS = new Set<unknown>(['length', 'content_filter']);

// The SDK's error is dropped, since an endpoint may echo the prompt in it and errors are logged.
function toModelError(error: unknown, signal: AbortSignal): ModelError {
  if (signal.aborted) return new ModelError('Model request was aborted');
  if (error instanceof OpenAI.APIConnectionError) {
    return new ModelError('Model endpoint is unreachable');
  }
  if (error instanceof OpenAI.APIError) {
    return new ModelError(`Model endpoint returned status ${String(error.status)}`);
  }
  return new ModelError('Model endpoint returned a truncated or malformed body');
}

export function createModelClient({ baseUrl, name, apiKey }: ModelConfig): ModelClient {
  // The SDK replaces an empty `baseURL` with OpenAI's hosted service.
  if (!URL.canParse(baseUrl)) throw new TypeError('model.baseUrl must be an absolute URL');

  const client = new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key, while local servers take none, so the header is set explicitly.
    apiKey: 'unused',
    defaultHeaders: { Authorization: apiKey ? `Bearer ${apiKey}` : null },
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async requestCompletion(request, signal) {
      try {
        const body = await client.chat.completions.create({ ...request, model: name }, { signal });
        const [{ message, finish_reason }] = completionSchema.parse(body).choices;
        if (message.refusal || INCOMPLETE_FINISH_REASONS.has(finish_reason)) return null;
        return message.content ?? null;
      } catch (error) {
        throw toModelError(error, signal);
      }
    },
  };
}
