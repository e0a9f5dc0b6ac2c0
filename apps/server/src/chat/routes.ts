import { chatRequestSchema } from '@homnay/contracts';
import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { requireSession } from '../auth';
import {
  decodeInput,
  isMultipart,
  limitUploads,
  parseImageForm,
  parseInput,
  parseJsonBody,
} from '../http';
import type { Services } from '../services';
import type { ChatTurn } from './answers';
import { startDeadline } from './deadline';
import { completeChatTurn } from './turns';

const textRequestSchema = chatRequestSchema.refine(({ text }) => text !== '', {
  path: ['text'],
  error: 'text must not be empty without an image',
});
const imageFormSchema = z.object({ request: z.string(), image: z.instanceof(Uint8Array) });

async function parseChatBody(context: Context): Promise<Pick<ChatTurn, 'request' | 'image'>> {
  if (!isMultipart(context)) {
    return { request: await parseJsonBody(context, textRequestSchema), image: null };
  }
  const form = await parseImageForm(context, imageFormSchema);
  const request = await decodeInput<unknown>('JSON', () => JSON.parse(form.request));
  return { request: parseInput(chatRequestSchema, request), image: form.image };
}

export function createChatRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.post(
    '/',
    // First, so that the deadline covers the upload, as the phone's does.
    startDeadline(services.chatTimeoutMs),
    requireSession(services),
    limitUploads(),
    async context => {
      const { userId, signal } = context.var;
      const body = await parseChatBody(context);
      return context.json(await completeChatTurn(services, userId, { ...body, signal }));
    }
  );

  return routes;
}
