import { emailSchema } from '@homnay/contracts';
import { Button, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { StackScreen } from '../components';
import { FormTextField, useSubmitHandler, useValidatedForm } from '../forms';
import { useLinkRequest, useLinkVerification } from '../onboarding';
import { SignInError } from '../onboarding/ui';
import type { SignInScreenProps } from '../routes';

const signInFormSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation, route }: SignInScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(signInFormSchema, route.params);
  const verification = useLinkVerification();
  const linkRequest = useLinkRequest(email => navigation.navigate('CheckMail', { email }));
  const submitForm = useSubmitHandler(
    form,
    ({ email }) => linkRequest.mutate(email),
    linkRequest.isPending
  );

  return (
    <StackScreen
      title={t('onboarding.signIn.title')}
      footer={
        <Button
          label={t('onboarding.signIn.sendLink')}
          loading={linkRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text tone="muted">{t('onboarding.signIn.explanation')}</Text>
      <FormTextField
        control={form.control}
        name="email"
        label={t('onboarding.signIn.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SignInError mutation={linkRequest.isError ? linkRequest : verification} />
    </StackScreen>
  );
}
