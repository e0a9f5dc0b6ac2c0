import { Column, Icon, radii, Row, Text, Touchable, useTheme } from '@homnay/design';
import { Plus, X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportedPhoto } from '../../../media';
import { PhotoThumbnail, usePhotoPicker } from '../../../media/ui';

const TILE_SIZE = 112;

interface PhotoGridProps {
  photos: ImportedPhoto[];
  maxCount: number;
  onChange: (photos: ImportedPhoto[]) => void;
}

export function PhotoGrid({ photos, maxCount, onChange }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const picker = usePhotoPicker({
    title: t('common.photos.add'),
    maxCount: maxCount - photos.length,
    onPick: addedPhotos => onChange([...photos, ...addedPhotos]),
  });
  return (
    <Row gap="sm" wrap>
      {photos.map(photo => (
        <Column key={photo.mediaUrl}>
          <PhotoThumbnail mediaUrl={photo.mediaUrl} size={TILE_SIZE} />
          <Touchable
            aria-label={t('common.photos.remove')}
            onPress={() => onChange(photos.filter(otherPhoto => otherPhoto !== photo))}
            style={[styles.centered, styles.removeTarget]}
          >
            <Column
              style={[styles.centered, styles.removeButton, { backgroundColor: colors.raised }]}
            >
              <Icon icon={X} size="sm" tone="text" />
            </Column>
          </Touchable>
        </Column>
      ))}
      {photos.length < maxCount && (
        <Touchable
          onPress={picker.open}
          style={[styles.centered, styles.addTile, { borderColor: colors.muted }]}
        >
          <Icon icon={Plus} />
          <Text variant="caption" tone="muted" align="center">
            {t('common.photos.add')}
          </Text>
        </Touchable>
      )}
      {picker.sheet}
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  removeTarget: { position: 'absolute', right: 0, top: 0 },
  removeButton: { borderRadius: radii.full, height: 28, width: 28 },
  addTile: {
    borderRadius: radii.control,
    borderStyle: 'dashed',
    borderWidth: 1,
    height: TILE_SIZE,
    width: TILE_SIZE,
  },
});
