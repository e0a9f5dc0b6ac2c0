import { createAssistant } from '@homnay/assistant';
import { expect, it } from 'vitest';

import { buildChatRequest } from '../../apps/mobile/src/chat/chatRequest';
import { addOutgoingMessage } from '../../apps/mobile/src/chat/outgoingMessages';
import { buildUpsert } from '../../apps/mobile/src/database';
import { createFormatters } from '../../apps/mobile/src/i18n';
import { createScanPhone } from '../scan/scanPhone';

const UNANSWERED_QUESTION = [
  { role: 'user', text: 'bought lunch', template: null },
  { role: 'assistant', text: 'How much?', template: { messageKey: 'askAmount', parameters: {} } },
] as const;

it.each([
  ['it was 54k', { edits: { amountMinor: 54_000 } }],
  ['yes', { command: 'confirm' }],
])('applies %j to a scan, and not to a question before it', async (text, draftUpdate) => {
  const { session, store, addDraft } = await createScanPhone();
  await store.writeRecords(
    UNANSWERED_QUESTION.map((message, index) =>
      buildUpsert('chatMessage', {
        ...message,
        id: session.generateId(),
        actions: [],
        createdAt: index + 1,
      })
    )
  );
  await addDraft();

  const request = await buildChatRequest(
    { ...session, language: 'en', formatters: createFormatters('en', 'GB') },
    await addOutgoingMessage(session, { text, inputMode: 'typed' })
  );

  const output = await createAssistant().answerMessage(request, new AbortController());
  expect(output).toMatchObject({ actions: [], draftUpdate });
});
