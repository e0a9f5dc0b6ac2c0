import type { AssistantOutput, ChatRequest, ScanDraft } from '@homnay/contracts';

import { createModel, type ModelConfig } from './model';
import { parseCaption, parseMessage } from './parser';

interface AssistantOptions {
  /** Without a model, the built-in parser answers every message. */
  model?: ModelConfig | undefined;
}

export interface Assistant {
  /** Rejects with `ModelError` when the message needs the model and the call fails or is aborted. */
  answerMessage(request: ChatRequest, options: { signal: AbortSignal }): Promise<AssistantOutput>;
  /** Reads `request.text` as edits to `draft`. The text in the image is never interpreted. */
  interpretCaption(request: ChatRequest, draft: ScanDraft): AssistantOutput;
}

export function createAssistant(options: AssistantOptions = {}): Assistant {
  const model = options.model ? createModel(options.model) : null;

  return {
    async answerMessage(request, { signal }) {
      const parsed = parseMessage(request);
      if (!model) return parsed.output;

      const [output, summary] = await Promise.all([
        parsed.isUnderstood ? parsed.output : model.answerMessage(request, signal),
        request.shouldRefreshSummary ? model.refreshSummary(request, signal) : null,
      ]);
      return { ...output, summary };
    },

    interpretCaption: parseCaption,
  };
}
