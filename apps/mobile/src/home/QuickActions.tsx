import { Button, Row } from '@homnay/design';
import { MessageCircle, ScanLine } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../routes';
import { useScanCapture } from '../scan/ui';

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const capture = useScanCapture();
  const openChat = (): void => navigation.navigate('Tabs', { screen: 'Chat' });
  return (
    <Row gap="md" align="stretch">
      <Button icon={ScanLine} label={t('home.scanReceipt')} flex={1} onPress={capture.open} />
      <Button
        variant="secondary"
        icon={MessageCircle}
        label={t('home.chat')}
        flex={1}
        onPress={openChat}
      />
      {capture.sheet}
    </Row>
  );
}
