import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Storage that every replica shares. Both ids are UUIDs. */
export interface MediaStore {
  /** Resolves once the bytes are durable. */
  writeFile: (userId: string, mediaId: string, bytes: Uint8Array) => Promise<void>;
  readFile: (userId: string, mediaId: string) => Promise<Uint8Array<ArrayBuffer>>;
  deleteFile: (userId: string, mediaId: string) => Promise<void>;
  deleteUserFiles: (userId: string) => Promise<void>;
}

export function createDirectoryMediaStore(rootDirectory: string): MediaStore {
  const getUserDirectory = (userId: string): string => path.join(rootDirectory, userId);
  const getFilePath = (userId: string, mediaId: string): string =>
    path.join(getUserDirectory(userId), `${mediaId}.jpg`);

  return {
    async writeFile(userId, mediaId, bytes) {
      await mkdir(getUserDirectory(userId), { recursive: true, mode: 0o700 });
      await writeFile(getFilePath(userId, mediaId), bytes, { flush: true });
    },
    readFile: (userId, mediaId) => readFile(getFilePath(userId, mediaId)),
    deleteFile: (userId, mediaId) => rm(getFilePath(userId, mediaId), { force: true }),
    deleteUserFiles: userId => rm(getUserDirectory(userId), { force: true, recursive: true }),
  };
}
