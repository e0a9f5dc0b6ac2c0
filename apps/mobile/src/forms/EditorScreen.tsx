import { Button } from '@homnay/design';
import { useNavigation } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../components';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useSubmitHandler } from './useSubmitHandler';

interface EditorScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** The status of the mutation that saves or deletes the record. Success closes the screen. */
  status: MutationStatus;
  onSubmit: (values: Output) => void;
  /** Header buttons. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A form with its Save button above the keyboard. */
export function EditorScreen<Input extends FieldValues, Output>({
  form,
  status,
  onSubmit,
  children,
  ...screenProps
}: EditorScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submitForm = useSubmitHandler(form, onSubmit, status === 'pending' || status === 'success');

  useEffect(() => {
    if (status === 'success') navigation.goBack();
  }, [status, navigation]);

  return (
    <StackScreen
      {...screenProps}
      footer={
        <Button label={t('common.save')} loading={status === 'pending'} onPress={submitForm} />
      }
    >
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && status !== 'success'} />
    </StackScreen>
  );
}
