import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

const TEMPORARY_FILE_PATTERN = /\.(csv|download|gif|hei[cf]|jpe?g|json|png|webp)$/i;

/** Holds every database and photo. */
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;

/** Android's counterpart of the backup exclusion is in the manifest. */
export function createPrivateDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** On Android this is the cache directory, the only private one that the share sheet can read. */
export function getTemporaryPath(fileName: string): string {
  return `${TemporaryDirectoryPath.replace(/\/$/, '')}/${fileName}`;
}

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** Deletes a file or a directory with its contents. Resolves if `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Deletes picked photos, exports and partial downloads. A download may delete its own first. */
export async function deleteTemporaryFiles(): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath);
  const files = entries.filter(({ name }) => TEMPORARY_FILE_PATTERN.test(name));
  await Promise.allSettled(files.map(({ path }) => unlink(path)));
}
