import type { AssistantOutput, ChatContext } from '@homnay/contracts';

import { createContext, playConversation } from '../../../evals/assistant/conversation';
import { createAssistant } from '../src';

export { createContext, createRequest } from '../../../evals/assistant/conversation';

/** Returns the answer to the last of `messages`, on Wednesday 2027-03-10 at 14:30 in VND. */
export function sendMessages(
  messages: string | readonly string[],
  overrides: Partial<ChatContext> = {}
): Promise<AssistantOutput> {
  return playConversation(createAssistant(), [messages].flat(), createContext(overrides));
}
