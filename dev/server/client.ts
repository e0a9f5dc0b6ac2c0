// The entry point for browser code, which cannot import index.ts and its Node.js modules.
import type { z } from 'zod';

import type {
  assistantModeRequestSchema,
  creditsRequestSchema,
  InboxMail,
  sampleDataRequestSchema,
  TestLoginRequest,
} from './contracts';

export type { AssistantMode, InboxMail, TestLoginRequest } from './contracts';
export { createFakePurchase } from './fakePurchases';

export interface DevClient {
  /** Newest first. */
  listMails: (email?: string) => Promise<InboxMail[]>;
  /** Returns a one-time token for `POST /auth/verify`. */
  createTestLogin: (request: TestLoginRequest) => Promise<{ token: string }>;
  setCredits: (request: z.input<typeof creditsRequestSchema>) => Promise<unknown>;
  setAssistantMode: (request: z.input<typeof assistantModeRequestSchema>) => Promise<unknown>;
  pushSampleData: (request: z.input<typeof sampleDataRequestSchema>) => Promise<unknown>;
}

export function createDevClient(apiUrl: string): DevClient {
  async function sendRequest<Result>(path: string, body?: object): Promise<Result> {
    const response = await fetch(
      `${apiUrl}/dev${path}`,
      body && { method: 'POST', body: JSON.stringify(body) }
    );
    if (!response.ok) {
      throw new Error(`/dev${path} returned ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }

  return {
    listMails: (email = '') => sendRequest(`/mails?email=${encodeURIComponent(email)}`),
    createTestLogin: request => sendRequest('/test-login', request),
    setCredits: request => sendRequest('/credits', request),
    setAssistantMode: request => sendRequest('/assistant-mode', request),
    pushSampleData: request => sendRequest('/sample-data', request),
  };
}
