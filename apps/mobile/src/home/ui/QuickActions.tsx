import { Button, Column, Row } from '@homnay/design';
import { MessageCircle, ScanLine } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRootNavigation } from '../../routes';
import { useScanCapture } from '../../scan/ui';

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const capture = useScanCapture();
  const openChat = (): void => navigation.navigate('Tabs', { screen: 'Chat' });
  return (
    <Row gap="md" wrap>
      <Column style={styles.action}>
        <Button icon={ScanLine} label={t('home.scanReceipt')} onPress={capture.open} />
      </Column>
      <Column style={styles.action}>
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={t('home.chat')}
          onPress={openChat}
        />
      </Column>
      {capture.sheet}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Each button starts from its label's width, so that the longer label stays on one line.
  action: { flexGrow: 1, maxWidth: '100%' },
});
