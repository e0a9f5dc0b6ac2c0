import { LIMITS } from '@homnay/contracts';
import { Button, Row, useToast } from '@homnay/design';
import { Camera, Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '../../forms';
import { PhotoThumbnail } from './PhotoThumbnail';
import { usePhotoPicker } from './usePhotoPicker';

/** A form field whose value is a media URL. */
export function PhotoField({ value, onChange }: FieldBinding<string | null>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const picker = usePhotoPicker({
    title: t('common.photos.add'),
    maxCount: 1,
    onPick: ([photo]) => {
      const megabytes = LIMITS.imageBytes / 2 ** 20;
      if (photo?.isOversized) showToast({ message: t('common.photos.tooLarge', { megabytes }) });
      else onChange(photo?.mediaUrl ?? null);
    },
  });
  return (
    <Row gap="md" wrap>
      {value === null ? (
        <Button
          variant="secondary"
          icon={Camera}
          label={t('common.photos.add')}
          flex={1}
          onPress={picker.open}
        />
      ) : (
        <>
          <PhotoThumbnail mediaUrl={value} />
          <Button
            variant="secondary"
            icon={Trash2}
            label={t('common.photos.remove')}
            onPress={() => onChange(null)}
          />
        </>
      )}
      {picker.sheet}
    </Row>
  );
}
