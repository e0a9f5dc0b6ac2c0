import type { AssistantOutput, ChatRequest } from '@homnay/contracts';

import { createOutput } from '../output';

export function parseMessage(request: ChatRequest): {
  output: AssistantOutput;
  isUnderstood: boolean;
} {
  return { output: createOutput('capabilities'), isUnderstood: request.text === '' };
}

export function parseCaption({ text }: ChatRequest): AssistantOutput {
  const draftUpdate = text ? { edits: { note: text.slice(0, 500) }, command: null } : null;
  return createOutput('imageScanned', { draftUpdate });
}
