import { randomUUID } from 'node:crypto';

import type { Assistant } from '@homnay/assistant';
import {
  CHAT_TIMEOUTS_MS,
  DEFAULT_CATEGORY_KEYS,
  LIMITS,
  TRANSACTION_TYPES,
  assistantOutputSchema,
  chatRequestSchema,
  getDefaultCategoryId,
  type AssistantOutput,
  type ChatContext,
  type ChatRequest,
} from '@homnay/contracts';

/** A Wednesday afternoon, with two wallets and the default categories. */
export function createContext(overrides: Partial<ChatContext> = {}): ChatContext {
  return {
    now: '2027-03-10T14:30',
    language: 'en',
    region: overrides.language === 'vi' ? 'VN' : 'US',
    baseCurrency: 'VND',
    personality: 'friendly',
    wallets: ['Cash', 'Bank'].map(name => ({ id: name.toLowerCase(), name })),
    categories: TRANSACTION_TYPES.flatMap(kind =>
      DEFAULT_CATEGORY_KEYS[kind].map(key => ({
        id: getDefaultCategoryId(kind, key),
        name: key,
        kind,
        defaultKey: key,
      }))
    ),
    openDraft: null,
    ...overrides,
  };
}

export function createRequest(
  text: string,
  context: ChatContext,
  history: ChatRequest['history'] = []
): ChatRequest {
  return chatRequestSchema.parse({
    requestId: randomUUID(),
    text,
    inputMode: 'typed',
    history: history.slice(-LIMITS.contextMessageCount),
    summary: '',
    shouldRefreshSummary: false,
    context,
  });
}

/** Sends `messages` in order, as the app does, and returns the answer to the last one. */
export async function playConversation(
  assistant: Assistant,
  messages: readonly string[],
  context: ChatContext
): Promise<AssistantOutput> {
  const history: ChatRequest['history'] = [];
  let output: AssistantOutput | undefined;
  for (const text of messages) {
    const signal = AbortSignal.timeout(CHAT_TIMEOUTS_MS.server);
    output = await assistant.answerMessage(createRequest(text, context, history), { signal });
    const { reply } = output;
    history.push(
      { role: 'user', text, template: null },
      'text' in reply
        ? { role: 'assistant', text: reply.text, template: null }
        : { role: 'assistant', text: reply.messageKey, template: reply }
    );
  }
  return assistantOutputSchema.parse(output);
}
