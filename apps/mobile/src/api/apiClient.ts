import {
  accountSchema,
  changeSchema,
  CHAT_TIMEOUTS_MS,
  chatResponseSchema,
  mediaUploadResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  rateTableSchema,
  verifyResponseSchema,
  type Account,
  type Change,
  type ChatRequest,
  type ChatResponse,
  type Consent,
  type CrashReport,
  type Purchase,
  type PushResponse,
  type RateTable,
  type SignInLinkRequest,
  type VerifyRequest,
  type VerifyResponse,
} from '@homnay/contracts';
import { z } from 'zod';

import { buildAuthHeaders, sendRequest, type ApiRequest, type TransportOptions } from './transport';

const TRANSFER_TIMEOUT_MS = 120_000;

/** A change that this version cannot parse, such as one from a newer release, becomes null. */
const pullPageSchema = pullResponseSchema.extend({
  changes: z.array(changeSchema.nullable().catch(null)),
});
export type PullPage = z.infer<typeof pullPageSchema>;

/** Adds a file to a multipart body, in the way that the platform requires. */
type AppendFile = (form: FormData, fieldName: string) => Promise<void>;

interface ChatOptions {
  appendImage?: AppendFile;
  signal?: AbortSignal;
}

/** A method rejects with an `ApiError` when its request fails or is refused. */
export interface ApiClient {
  requestSignInLink: (request: SignInLinkRequest) => Promise<void>;
  verifySignInLink: (request: VerifyRequest) => Promise<VerifyResponse>;
  revokeSession: () => Promise<void>;
  setConsent: (consent: Consent, isGranted: boolean) => Promise<Account>;
  deleteAccount: () => Promise<void>;
  pushChanges: (items: Change[]) => Promise<PushResponse>;
  pullChanges: (since: number) => Promise<PullPage>;
  uploadMedia: (mediaId: string, appendFile: AppendFile) => Promise<{ url: string }>;
  buildMediaRequest: (mediaUrl: string) => { url: string; headers: Record<string, string> };
  sendChatRequest: (request: ChatRequest, options?: ChatOptions) => Promise<ChatResponse>;
  verifyPurchase: (purchase: Purchase) => Promise<Account>;
  fetchRates: () => Promise<RateTable>;
  reportCrash: (report: CrashReport) => Promise<void>;
}

async function buildForm(
  fields: Record<string, string>,
  fileFieldName: string,
  appendFile: AppendFile
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  await appendFile(form, fileFieldName);
  return form;
}

export function createApiClient(options: TransportOptions): ApiClient {
  function callApi<Body>(schema: z.ZodType<Body>, request: ApiRequest): Promise<Body> {
    return sendRequest(options, request, schema);
  }

  return {
    requestSignInLink: json => callApi(z.void(), { method: 'POST', path: '/auth/link', json }),
    verifySignInLink: json =>
      callApi(verifyResponseSchema, { method: 'POST', path: '/auth/verify', json }),
    revokeSession: () => callApi(z.void(), { method: 'POST', path: '/auth/sign-out' }),
    setConsent: (consent, isGranted) =>
      callApi(accountSchema, {
        method: 'PUT',
        path: `/account/consents/${consent}`,
        json: { isGranted },
      }),
    deleteAccount: () => callApi(z.void(), { method: 'DELETE', path: '/account' }),
    pushChanges: items =>
      callApi(pushResponseSchema, {
        method: 'POST',
        path: '/sync/push',
        json: { items },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    pullChanges: since =>
      callApi(pullPageSchema, {
        method: 'GET',
        path: `/sync/pull?since=${since}`,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    uploadMedia: async (id, appendFile) =>
      callApi(mediaUploadResponseSchema, {
        method: 'POST',
        path: '/media',
        form: await buildForm({ id }, 'file', appendFile),
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    buildMediaRequest: mediaUrl => ({
      url: options.apiBaseUrl + mediaUrl,
      headers: buildAuthHeaders(options),
    }),
    sendChatRequest: async (json, { appendImage, signal } = {}) =>
      callApi(chatResponseSchema, {
        method: 'POST',
        path: '/chat',
        ...(appendImage
          ? { form: await buildForm({ request: JSON.stringify(json) }, 'image', appendImage) }
          : { json }),
        signal,
        timeoutMs: CHAT_TIMEOUTS_MS.client,
      }),
    verifyPurchase: json =>
      callApi(accountSchema, { method: 'POST', path: '/billing/verify', json }),
    fetchRates: () => callApi(rateTableSchema, { method: 'GET', path: '/rates' }),
    reportCrash: json => callApi(z.void(), { method: 'POST', path: '/diagnostics/crashes', json }),
  };
}
