import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import initSqlJs, { type Database } from 'sql.js';

import type { KeyValueStore, PhotoStore, Services, Sqlite } from '../../apps/mobile/src/native';
import { createSqlJsConnection } from '../../dev/sqlJsConnection';

export function createFakeKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

/** Real SQLite in memory. A database keeps its data across `close`, as a file does. */
export function createFakeSqlite(): Sqlite & { databases: Map<string, Database> } {
  const databases = new Map<string, Database>();
  return {
    databases,
    async openDatabase(name) {
      const database = databases.get(name) ?? new (await initSqlJs()).Database();
      databases.set(name, database);
      return { ...createSqlJsConnection(database), close: async () => {} };
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}

/** Keeps photos in memory. The `uri` of a picked photo is a file path. */
export function createFakePhotoStore(fetch: Services['fetch']): PhotoStore {
  const photos = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    async importPhoto(mediaId, { uri }) {
      const bytes = await readFile(uri);
      photos.set(mediaId, bytes);
      return { sizeBytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
    },
    async downloadPhoto(mediaId, url, headers) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      photos.set(mediaId, new Uint8Array(await response.arrayBuffer()));
    },
    getPhotoUri: async mediaId => (photos.has(mediaId) ? `memory:${mediaId}` : null),
    appendPhoto: async (form, fieldName, mediaId) =>
      form.append(fieldName, new File([photos.get(mediaId) ?? ''], mediaId)),
    listMediaIds: async () => [...photos.keys()],
    deletePhoto: async mediaId => void photos.delete(mediaId),
    deleteAllPhotos: async () => photos.clear(),
  };
}
