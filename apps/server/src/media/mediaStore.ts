import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getErrorCode } from '../errors';

/** Both ids are UUIDs. */
export interface MediaKey {
  userId: string;
  id: string;
}

/** Storage that every replica shares. */
export interface MediaStore {
  /** Resolves once the bytes are durable. */
  writeFile: (key: MediaKey, bytes: Uint8Array) => Promise<void>;
  /** Resolves with null when the file does not exist. */
  readFile: (key: MediaKey) => Promise<Uint8Array<ArrayBuffer> | null>;
  deleteFile: (key: MediaKey) => Promise<void>;
  deleteUserFiles: (userId: string) => Promise<void>;
}

export function createDirectoryMediaStore(rootDirectory: string): MediaStore {
  const getUserDirectory = (userId: string): string => path.join(rootDirectory, userId);
  const getFilePath = ({ userId, id }: MediaKey): string =>
    path.join(getUserDirectory(userId), `${id}.jpg`);

  return {
    async writeFile(key, bytes) {
      await mkdir(getUserDirectory(key.userId), { recursive: true, mode: 0o700 });
      await writeFile(getFilePath(key), bytes, { flush: true });
    },
    readFile: key =>
      readFile(getFilePath(key)).catch((error: unknown) => {
        if (getErrorCode(error) === 'ENOENT') return null;
        throw error;
      }),
    deleteFile: key => rm(getFilePath(key), { force: true }),
    deleteUserFiles: userId => rm(getUserDirectory(userId), { force: true, recursive: true }),
  };
}
