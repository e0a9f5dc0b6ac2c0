import type { ImagePicker, MutableObservable, PickedPhoto } from '../../../apps/mobile/src/native';
import { showSystemDialog } from './systemDialog';

function chooseFiles(maxCount: number): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic',
    multiple: maxCount > 1,
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    const resolveFiles = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? [], file => URL.createObjectURL(file)));
    };
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    input.click();
  });
}

function captureFrame(video: HTMLVideoElement): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.9);
}

/** Falls back to the file chooser when no webcam is present or permitted. */
async function captureFromWebcam(): Promise<string[]> {
  const stream = await navigator.mediaDevices
    .getUserMedia({ video: { facingMode: 'environment', width: { ideal: 2560 } } })
    .catch(() => null);
  if (!stream) return chooseFiles(1);

  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true });
  try {
    await video.play();
    const result = await showSystemDialog({
      title: 'Camera',
      content: video,
      buttons: [
        { label: 'Take photo', result: 'capture' },
        { label: 'Choose a file', result: 'file' },
        { label: 'Cancel', result: 'cancel' },
      ],
      dismissResult: 'cancel',
    });
    if (result === 'cancel') return [];
    return result === 'file' ? await chooseFiles(1) : [captureFrame(video)];
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

/** Photos in `queuedPhotoUris` are the next result of either source. */
export function createImagePicker(queuedPhotoUris: MutableObservable<string[]>): ImagePicker {
  async function takePhotos(
    maxCount: number,
    promptUser: () => Promise<string[]>
  ): Promise<PickedPhoto[]> {
    const queuedUris = queuedPhotoUris.getValue();
    queuedPhotoUris.setValue(queuedUris.slice(maxCount));
    const uris = queuedUris.length > 0 ? queuedUris : await promptUser();
    return uris.slice(0, maxCount).map(uri => ({ uri }));
  }

  return {
    capturePhoto: () => takePhotos(1, captureFromWebcam),
    pickPhotos: maxCount => takePhotos(maxCount, () => chooseFiles(maxCount)),
  };
}
