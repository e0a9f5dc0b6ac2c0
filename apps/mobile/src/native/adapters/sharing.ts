import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { TextFile } from '../sharing';
import { getTemporaryPath, toFileUri } from './fileSystem';

/** The file stays until the next launch: on Android the receiving app reads it after this resolves. */
export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const path = getTemporaryPath(name);
  await writeFile(path, content, 'utf8');
  await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
}
