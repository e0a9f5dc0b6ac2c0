import {
  LIMITS,
  conversationSummarySchema,
  type AssistantOutput,
  type ChatRequest,
} from '@homnay/contracts';

import { createOutput, truncateText } from '../output';
import { createModelClient, type ModelConfig } from './client';
import { parseModelOutput } from './parseOutput';
import { buildAnswerRequest, buildSummaryRequest } from './prompts';

/** The reply waits for the summary, so this stays well below the server's deadline. */
const SUMMARY_TIMEOUT_MS = 15_000;

export interface Model {
  answerMessage(request: ChatRequest, signal: AbortSignal): Promise<AssistantOutput>;
  /** Resolves to null on any failure, so that the app keeps its summary and asks again. */
  refreshSummary(request: ChatRequest, signal: AbortSignal): Promise<string | null>;
}

export function createModel(config: ModelConfig): Model {
  const client = createModelClient(config);

  return {
    async answerMessage(request, signal) {
      const content = await client.requestCompletion(buildAnswerRequest(request), signal);
      return parseModelOutput(content ?? '', request.context) ?? createOutput('askRephrase');
    },

    async refreshSummary(request, signal) {
      const summarySignal = AbortSignal.any([signal, AbortSignal.timeout(SUMMARY_TIMEOUT_MS)]);
      const content = await client
        .requestCompletion(buildSummaryRequest(request), summarySignal)
        .catch(() => null);
      const summary = truncateText(content ?? '', LIMITS.summaryLength);
      return conversationSummarySchema.shape.summary.min(1).safeParse(summary).data ?? null;
    },
  };
}
