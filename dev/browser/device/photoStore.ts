import { del, get, keys, set } from 'idb-keyval';

import type { PhotoStore, Services } from '../../../apps/mobile/src/native';

async function computeSha256(blob: Blob): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

export function createPhotoStore(userId: string, fetchRemote: Services['fetch']): PhotoStore {
  const keyPrefix = `photos/${userId}/`;
  const objectUrls = new Map<string, string>();
  const readPhoto = (mediaId: string): Promise<Blob | undefined> => get(keyPrefix + mediaId);
  let isDeleted = false;

  async function writePhoto(mediaId: string, blob: Blob): Promise<void> {
    if (isDeleted) throw new Error(`The photo store was deleted before mediaId ${mediaId} arrived`);
    await set(keyPrefix + mediaId, blob);
  }

  async function listMediaIds(): Promise<string[]> {
    const storageKeys = await keys<string>();
    return storageKeys
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));
  }

  const deletePhoto = (mediaId: string): Promise<void> => del(keyPrefix + mediaId);

  return {
    listMediaIds,
    deletePhoto,
    importPhoto: async (mediaId, { uri }) => {
      const blob = await (await fetch(uri)).blob();
      await writePhoto(mediaId, blob);
      return { sizeBytes: blob.size, sha256: await computeSha256(blob) };
    },
    downloadPhoto: async (mediaId, url, headers) => {
      const response = await fetchRemote(url, { headers, cache: 'no-store' });
      if (response.status !== 200) throw new Error(`GET ${url} responded with ${response.status}`);
      await writePhoto(mediaId, await response.blob());
    },
    getPhotoUri: async mediaId => {
      const blob = await readPhoto(mediaId);
      if (!blob) return null;
      const objectUrl = objectUrls.get(mediaId) ?? URL.createObjectURL(blob);
      objectUrls.set(mediaId, objectUrl);
      return objectUrl;
    },
    appendPhoto: async (form, fieldName, mediaId) => {
      const blob = await readPhoto(mediaId);
      if (!blob) throw new Error(`No photo is stored for mediaId ${mediaId}`);
      form.append(fieldName, blob, mediaId);
    },
    deleteAllPhotos: async () => {
      isDeleted = true;
      await Promise.all((await listMediaIds()).map(deletePhoto));
    },
  };
}
