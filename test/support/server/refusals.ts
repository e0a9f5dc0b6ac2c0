import { LIMITS, type Entity } from '@homnay/contracts';

import type { ApiClient, ApiResponse } from './client';
import { createBlankImage } from './fixtures';

/** Returns the error code of a response, or `rejected` for a push that stored none of its items. */
export function getRefusalCode({ body }: ApiResponse): string | undefined {
  return body.rejected?.length === LIMITS.pushItemCount ? 'rejected' : body.error?.code;
}

/** The requests that cost the server the most to refuse. */
export async function buildRefusedRequests(client: ApiClient) {
  const largeFile = Buffer.alloc(LIMITS.imageBytes + 1);
  const largeImage = await createBlankImage(8001, 8000).png({ compressionLevel: 1 }).toBuffer();

  function preparePush(entity: Entity, payload: object) {
    const item = { entity, id: 'a', updatedAt: 1, deletedAt: null, payload };
    const body = JSON.stringify({ items: Array(LIMITS.pushItemCount).fill(item) });
    return () => client.send('POST /sync/push', undefined, { body });
  }

  const requests: [name: string, expectedCode: string, sendRequest: () => Promise<ApiResponse>][] =
    [
      ['scan above 20 MiB', 'image_too_large', () => client.sendChat({ image: largeFile })],
      ['scan above 64 megapixels', 'image_too_large', () => client.sendChat({ image: largeImage })],
      ['upload above 64 megapixels', 'image_too_large', () => client.uploadPhoto(largeImage)],
      [
        'message of 300,000 characters',
        'invalid_request',
        () => client.sendChat({ text: 'ở'.repeat(300_000) }),
      ],
      [
        'push of 1,000,000 items',
        'invalid_request',
        () => client.pushItems(Array(1_000_000).fill({})),
      ],
      [
        'push of 1,350,000 invalid dates',
        'rejected',
        preparePush('event', { exceptions: Array(2700).fill({}) }),
      ],
      [
        'push of 150,000 invalid line items',
        'rejected',
        preparePush('transaction', { lineItems: Array(LIMITS.lineItemCount).fill({}) }),
      ],
      [
        'push of 1,950,000 combining marks',
        'rejected',
        preparePush('transaction', { note: 'x'.padEnd(31, '\u0301\u0323').repeat(130) }),
      ],
    ];
  return requests;
}
