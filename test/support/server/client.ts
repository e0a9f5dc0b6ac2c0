import { randomUUID } from 'node:crypto';

import type { Account, Change, ChatRequest, PullResponse } from '@homnay/contracts';

import { buildChatRequest } from './fixtures';

export interface ApiResponse {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** The parsed JSON, or null for another content type. */
  body: ReturnType<typeof JSON.parse>;
}

interface ChatOptions extends Partial<ChatRequest> {
  image?: Uint8Array;
  signal?: AbortSignal;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function buildForm(fields: Record<string, string | Uint8Array>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, typeof value === 'string' ? value : new File([Buffer.from(value)], 'photo.jpg'));
  }
  return form;
}

/** An HTTP client that validates nothing, so that tests can send invalid input. */
export function createApiClient(url: string, sessionToken?: string) {
  async function send(route: string, body?: unknown, init: RequestInit = {}): Promise<ApiResponse> {
    const [method, path = ''] = route.split(' ');
    const response = await fetch(url + path, {
      method,
      body: body instanceof FormData ? body : JSON.stringify(body),
      ...init,
      headers: {
        ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
        ...init.headers,
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = headers.get('content-type')?.includes('json');
    return { status, headers, bytes, body: isJson ? JSON.parse(bytes.toString()) : null };
  }

  async function pullPage(since: number): Promise<PullResponse> {
    const { status, body } = await send(`GET /sync/pull?since=${since}`);
    if (status !== 200) throw new Error(`/sync/pull returned ${status}`);
    return body;
  }

  return {
    send,
    pullPage,
    pushItems: (items: unknown[]) => send('POST /sync/push', { items }),
    getAccount: async (): Promise<Account> => (await pullPage(Number.MAX_SAFE_INTEGER)).account,
    uploadPhoto: (file: Uint8Array, id: string = randomUUID()) =>
      send('POST /media', buildForm({ id, file })),

    async pullChanges(since = 0) {
      const changes: Change[] = [];
      let page: PullResponse | undefined;
      do {
        page = await pullPage(page?.cursor ?? since);
        changes.push(...page.changes);
      } while (page.cursor < page.latestRevision);
      return changes;
    },

    sendChat({ image, signal, ...overrides }: ChatOptions = {}) {
      const request = buildChatRequest(image ? { text: '', ...overrides } : overrides);
      const body = image ? buildForm({ request: JSON.stringify(request), image }) : request;
      return send('POST /chat', body, { signal });
    },
  };
}
