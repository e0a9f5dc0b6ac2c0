import { Button, EmptyState, useToast } from '@homnay/design';
import { MailCheck } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../components';
import { useLinkRequest, useLinkVerification } from '../onboarding';
import { SignInError } from '../onboarding/ui';
import type { SignInScreenProps } from '../routes';

export function CheckMailScreen({
  navigation,
  route,
}: SignInScreenProps<'CheckMail'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const verification = useLinkVerification();
  const linkRequest = useLinkRequest(() =>
    showToast({ message: t('onboarding.checkMail.resent') })
  );
  const { email } = route.params;

  return (
    <StackScreen
      title={t('onboarding.signIn.title')}
      footer={
        <>
          <SignInError mutation={linkRequest.isError ? linkRequest : verification} />
          <Button
            variant={verification.isError ? 'primary' : 'secondary'}
            label={t(`onboarding.checkMail.${verification.isPending ? 'verifying' : 'resend'}`)}
            loading={linkRequest.isPending || verification.isPending}
            onPress={() => linkRequest.mutate(email)}
          />
          <Button
            variant="ghost"
            label={t('onboarding.checkMail.changeEmail')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        icon={MailCheck}
        title={t('onboarding.checkMail.title')}
        message={t('onboarding.checkMail.explanation', { email })}
      />
    </StackScreen>
  );
}
