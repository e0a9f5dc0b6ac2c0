import { OptionSheet, useToast } from '@homnay/design';
import { useMutation } from '@tanstack/react-query';
import { Camera, Images } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner, useDisclosure } from '../../components';
import type { PickedPhoto } from '../../native';
import { useSession } from '../../state';
import { importPhoto, type ImportedPhoto } from '../photos';

type PhotoSource = 'camera' | 'library';

interface PhotoPickerOptions {
  title: string;
  maxCount: number;
  /** Receives at least one photo. */
  onPick: (photos: ImportedPhoto[]) => void;
}

interface PhotoPicker {
  open: () => void;
  /** The sheet that offers the camera and the library. The caller renders it. */
  sheet: ReactElement;
}

export function usePhotoPicker({ title, maxCount, onPick }: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const { open, overlayProps } = useDisclosure();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function showError(): void {
    showToast({ message: t('common.photos.importFailed') });
  }

  async function capturePhoto(): Promise<PickedPhoto[]> {
    const status = await session.permissions.requestPermission('camera');
    setIsCameraDenied(status === 'denied');
    if (status === 'granted') return session.imagePicker.capturePhoto();
    if (status === 'unavailable') showToast({ message: t('common.photos.noCamera') });
    else open();
    return [];
  }

  const { mutate: pickPhotos } = useMutation({
    mutationFn: async (source: PhotoSource) => {
      const pickedPhotos =
        source === 'camera' ? await capturePhoto() : await session.imagePicker.pickPhotos(maxCount);
      const photos: ImportedPhoto[] = [];
      for (const pickedPhoto of pickedPhotos) {
        await importPhoto(session, pickedPhoto).then(photo => photos.push(photo), showError);
      }
      if (photos.length > 0) onPick(photos);
    },
    onError: showError,
  });

  const sheet = (
    <OptionSheet<PhotoSource>
      {...overlayProps}
      title={title}
      options={[
        { value: 'camera', label: t('common.photos.take'), icon: Camera },
        { value: 'library', label: t('common.photos.choose'), icon: Images },
      ]}
      onSelect={pickPhotos}
      footer={isCameraDenied && <PermissionBanner permission="camera" />}
    />
  );
  return { open, sheet };
}
