import { ModelError } from '@homnay/assistant';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

import { ApiError, getErrorCode } from './errors';

interface SerializedError {
  name: string;
  code?: string;
  message?: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

/** Drops the messages of library errors, which quote rows, addresses and request bodies. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { name: typeof error };
  const hasSafeMessage = error instanceof ApiError || error instanceof ModelError;
  return {
    name: error.name,
    code: getErrorCode(error),
    message: hasSafeMessage ? error.message : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Errors must be logged under the key `error`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
