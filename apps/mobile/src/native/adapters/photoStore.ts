import {
  copyFile,
  downloadFile,
  exists,
  hash,
  moveFile,
  readdir,
  stat,
} from '@dr.pogodin/react-native-fs';

import type { PhotoStore } from '../photos';
import {
  createPrivateDirectory,
  DATA_DIRECTORY,
  deletePath,
  deleteTemporaryFiles,
  getTemporaryPath,
  toFileUri,
} from './fileSystem';

/** Resolves with the HTTP status code. */
function downloadToFile(
  fromUrl: string,
  headers: Record<string, string>,
  toFile: string
): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl,
      toFile,
      headers,
      cacheable: false,
      // On iOS the library's promise never settles after an interruption that could be resumed.
      resumable: () => reject(new Error(`GET ${fromUrl} was interrupted`)),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

export function openPhotoStore(userId: string): PhotoStore {
  const directory = `${DATA_DIRECTORY}/photos/${userId}`;
  // iOS appends `.png` to an image path with no extension. Decoders go by the content, not by this.
  const extension = '.jpg';
  const getPath = (mediaId: string): string => `${directory}/${mediaId}${extension}`;
  let isDeleted = false;

  /** iOS refuses to copy or move onto an existing file. */
  async function preparePath(mediaId: string): Promise<string> {
    if (isDeleted) throw new Error(`The photo store was deleted before mediaId ${mediaId} arrived`);
    await createPrivateDirectory(directory);
    await deletePath(getPath(mediaId));
    return getPath(mediaId);
  }

  return {
    importPhoto: async (mediaId, { uri }) => {
      const path = await preparePath(mediaId);
      await copyFile(decodeURI(uri), path);
      const [{ size }, sha256] = await Promise.all([stat(path), hash(path, 'sha256')]);
      return { sizeBytes: size, sha256 };
    },
    downloadPhoto: async (mediaId, url, headers) => {
      const temporaryPath = getTemporaryPath(`${mediaId}.download`);
      try {
        const statusCode = await downloadToFile(url, headers, temporaryPath);
        if (statusCode !== 200) throw new Error(`GET ${url} responded with ${statusCode}`);
        await moveFile(temporaryPath, await preparePath(mediaId));
      } finally {
        await deletePath(temporaryPath);
      }
    },
    getPhotoUri: async mediaId =>
      (await exists(getPath(mediaId))) ? toFileUri(getPath(mediaId)) : null,
    appendPhoto: async (form, fieldName, mediaId) => {
      const path = getPath(mediaId);
      // A missing file would otherwise surface as a network error, which callers retry.
      if (!(await exists(path))) throw new Error(`No photo is stored for mediaId ${mediaId}`);
      form.append(fieldName, {
        uri: toFileUri(path),
        name: mediaId + extension,
        type: 'image/jpeg',
      });
    },
    listMediaIds: async () => {
      const fileNames = (await exists(directory)) ? await readdir(directory) : [];
      return fileNames.map(fileName => fileName.slice(0, -extension.length));
    },
    deletePhoto: mediaId => deletePath(getPath(mediaId)),
    deleteAllPhotos: async () => {
      isDeleted = true;
      await deletePath(directory);
      await deleteTemporaryFiles();
    },
  };
}
