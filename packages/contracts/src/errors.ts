import { z } from 'zod';

import { imageDefectSchema } from './ocr';

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  link_expired: 401,
  insufficient_credits: 402,
  consent_required: 403,
  not_found: 404,
  account_deleted: 410,
  payload_too_large: 413,
  image_too_large: 413,
  image_unsupported: 415,
  image_corrupt: 422,
  image_without_text: 422,
  purchase_refused: 422,
  rate_limited: 429,
  internal_error: 500,
  upstream_failed: 502,
  service_unavailable: 503,
  timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    /** For developers. The app shows its own translation of `code`. */
    message: z.string(),
    /** With `image_without_text`, the probable causes. */
    defects: z.array(imageDefectSchema).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
