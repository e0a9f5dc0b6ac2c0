import type { TextFile } from '../../../apps/mobile/src/native';

export function downloadFile({ name, mimeType, content }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}
