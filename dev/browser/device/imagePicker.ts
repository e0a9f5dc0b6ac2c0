import { toCalendarDate } from '@homnay/core';

import type {
  Clock,
  ImagePicker,
  MutableObservable,
  PickedPhoto,
} from '../../../apps/mobile/src/native';
import { SAMPLE_IDS, SAMPLE_LABELS } from '../../samples/catalog';
import { getSampleUri } from '../paths';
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

async function chooseFromLibrary(maxCount: number, clock: Clock): Promise<string[]> {
  const sampleButtons = SAMPLE_IDS.map(id => {
    const uri = getSampleUri(id, toCalendarDate(clock.now()));
    return { label: SAMPLE_LABELS[id], result: uri, imageUri: uri };
  });
  const result = await showSystemDialog({
    title: 'Photos',
    content: 'Choose a sample, or a photo of your own.',
    buttons: [
      ...sampleButtons,
      { label: 'Choose a file', result: 'file' },
      { label: 'Cancel', result: 'cancel' },
    ],
    dismissResult: 'cancel',
  });
  if (result === 'cancel') return [];
  return result === 'file' ? chooseFiles(maxCount) : [result];
}

function captureFrame(video: HTMLVideoElement): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.9);
}

/** Falls back to the library when no webcam is present or permitted. */
async function captureFromWebcam(clock: Clock): Promise<string[]> {
  const stream = await navigator.mediaDevices
    .getUserMedia({ video: { facingMode: 'environment', width: { ideal: 2560 } } })
    .catch(() => null);
  if (!stream) return chooseFromLibrary(1, clock);

  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true });
  try {
    await video.play();
    const result = await showSystemDialog({
      title: 'Camera',
      content: video,
      buttons: [
        { label: 'Take photo', result: 'capture' },
        { label: 'Cancel', result: 'cancel' },
      ],
      dismissResult: 'cancel',
    });
    return result === 'capture' ? [captureFrame(video)] : [];
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

/** Photos in `queuedPhotoUris` are the next result of either source. */
export function createImagePicker(
  queuedPhotoUris: MutableObservable<string[]>,
  clock: Clock
): ImagePicker {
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
    capturePhoto: () => takePhotos(1, () => captureFromWebcam(clock)),
    pickPhotos: maxCount => takePhotos(maxCount, () => chooseFromLibrary(maxCount, clock)),
  };
}
