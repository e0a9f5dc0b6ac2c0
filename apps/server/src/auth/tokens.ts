import { randomBytes } from 'node:crypto';

import { computeSha256 } from '../hash';

const TOKEN_BYTES = 32;

/** Only `tokenHash` is stored. */
export function generateToken(): { token: string; tokenHash: string } {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  return { token, tokenHash: computeSha256(token) };
}
