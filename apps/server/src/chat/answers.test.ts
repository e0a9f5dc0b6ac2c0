import { createAssistant } from '@homnay/assistant';
import type { Account } from '@homnay/contracts';
import { expect, it, vi } from 'vitest';

import { buildChatRequest } from '../../../../test/support/server/fixtures';
import { createChatAnswerer } from './answers';
import type { ScanImage } from './imageScanner';

it.each([
  ['free', false],
  ['pro', true],
  ['ultra', true],
])(
  'scans for the %s plan with hasPriority %s, and reports why no text was found',
  async (plan, hasPriority) => {
    const scanImage = vi.fn<ScanImage>().mockResolvedValue({
      kind: 'text',
      image: { width: 1, height: 1, rotation: 0 },
      defects: ['dark'],
      rows: [],
    });
    const { signal } = new AbortController();
    const image = new Uint8Array();
    const turn = { account: { plan } as Account, request: buildChatRequest(), image, signal };

    await expect(createChatAnswerer(createAssistant({}), scanImage)(turn)).rejects.toMatchObject({
      code: 'image_without_text',
      options: { defects: ['dark'] },
    });
    const context = { baseCurrency: 'VND', region: 'VN', today: '2027-01-07' };
    expect(scanImage).toHaveBeenCalledWith(image, context, { signal, hasPriority });
  }
);
