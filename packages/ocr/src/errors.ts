export type OcrErrorCode = 'image_unsupported' | 'image_corrupt' | 'image_too_large' | 'queue_full';

/** A refusal that the caller can explain to the user, as opposed to a failure of the worker. */
export class OcrError extends Error {
  override readonly name = 'OcrError';

  constructor(
    readonly code: OcrErrorCode,
    message: string
  ) {
    super(message);
  }
}
