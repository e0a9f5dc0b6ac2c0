import { CREDIT_COSTS } from '@homnay/contracts';
import { Badge, Touchable } from '@homnay/design';
import { Sparkles } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../profile';
import { useRootNavigation } from '../../routes';

export function CreditCounter(): ReactElement {
  const { t } = useTranslation();
  const { credits } = useAccount();
  const navigation = useRootNavigation();
  return (
    <Touchable
      accessibilityHint={t('billing.title')}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.button}
    >
      <Badge
        icon={Sparkles}
        tone={credits < CREDIT_COSTS.ocr ? 'warning' : 'accent'}
        label={t('billing.credits', { count: credits })}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
