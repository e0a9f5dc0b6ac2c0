import { Column, Icon, Spinner, useTheme } from '@homnay/design';
import { ImageOff } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePhotoUri } from './usePhotoUri';

interface PhotoProps {
  mediaUrl: string;
  /** `cover` is for thumbnails, which Android decodes at a reduced size. */
  resizeMode?: 'cover' | 'contain';
  /** Must size the photo. */
  style: StyleProp<ViewStyle>;
}

export function Photo({ mediaUrl, resizeMode = 'cover', style }: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: uri, isPending, failureCount } = usePhotoUri(mediaUrl);
  const [undecodableUri, setUndecodableUri] = useState<string>();

  function renderContent(): ReactElement {
    if (isPending && failureCount === 0) return <Spinner label={t('common.loading')} />;
    if (!uri || uri === undecodableUri) {
      return (
        <Column accessible role="img" aria-label={t('common.photos.unavailable')}>
          <Icon icon={ImageOff} />
        </Column>
      );
    }
    return (
      <Image
        source={{ uri }}
        aria-label={t('common.photos.title')}
        resizeMode={resizeMode}
        resizeMethod={resizeMode === 'cover' ? 'resize' : 'none'}
        onError={() => setUndecodableUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <Column
      align="center"
      justify="center"
      style={[styles.frame, { backgroundColor: colors.raised }, style]}
    >
      {renderContent()}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
