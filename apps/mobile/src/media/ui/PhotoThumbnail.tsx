import { Overlay, radii, Screen, spacing, Touchable, ZoomableView } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Photo } from './Photo';

interface PhotoThumbnailProps {
  mediaUrl: string;
  size?: number;
}

/** A square thumbnail that opens the photo in a full-screen viewer. */
export function PhotoThumbnail({ mediaUrl, size = 96 }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const closeViewer = (): void => setIsViewerOpen(false);
  return (
    <>
      <Touchable aria-label={t('common.photos.view')} onPress={() => setIsViewerOpen(true)}>
        <Photo mediaUrl={mediaUrl} style={[styles.thumbnail, { height: size, width: size }]} />
      </Touchable>
      <Overlay visible={isViewerOpen} title={t('common.photos.title')} onClose={closeViewer}>
        <Screen
          title={t('common.photos.title')}
          back={{ label: t('common.close'), onPress: closeViewer }}
          scroll={false}
        >
          <ZoomableView
            zoomInLabel={t('common.photos.zoomIn')}
            zoomOutLabel={t('common.photos.zoomOut')}
            style={styles.viewer}
          >
            <Photo mediaUrl={mediaUrl} resizeMode="contain" style={StyleSheet.absoluteFill} />
          </ZoomableView>
        </Screen>
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.control },
  viewer: { flex: 1, marginBottom: spacing.lg },
});
