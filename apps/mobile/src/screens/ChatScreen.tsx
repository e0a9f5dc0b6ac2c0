import { EmptyState, Screen } from '@homnay/design';
import { MessageCircle } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditCounter } from '../billing/ui';
import { ChatIntroduction, Composer, ConsentPrompt, Timeline, useMessageSender } from '../chat/ui';
import { useAccount } from '../profile';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { consents } = useAccount();
  const sender = useMessageSender();
  const [text, setText] = useState('');
  const emptyState = consents.ai ? (
    <ChatIntroduction onSelectExample={setText} />
  ) : (
    <EmptyState icon={MessageCircle} title={t('onboarding.welcome.headline')} />
  );
  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Chat')}
      actions={<CreditCounter />}
      scroll={false}
      padded={false}
      footer={
        consents.ai ? (
          <Composer sender={sender} text={text} onChangeText={setText} />
        ) : (
          <ConsentPrompt />
        )
      }
    >
      <Timeline sender={sender} emptyState={emptyState} />
    </Screen>
  );
}
