import { toCalendarDate } from '@homnay/core';
import { clear } from 'idb-keyval';
import type { ReactElement } from 'react';

import { useObservable } from '../../../apps/mobile/src/state';
import type { AssistantMode } from '../../server/client';
import type { Device } from '../device';
import { createPersistentState } from '../device/storage';
import { devClient, signInTestUser, TEST_LOGIN_EMAIL, updateSignedInUser } from './backend';
import { Card, InputForm, SelectRow, type DeviceProps } from './controls';
import { useTaskStatus } from './hooks';

const ASSISTANT_MODE_LABELS: Record<AssistantMode, string> = {
  off: 'Real',
  canned: 'Canned replies',
  insufficient_credits: 'Answers 402',
  timeout: 'Times out',
  server_error: 'Answers 500',
  stall: 'Never answers',
};

const assistantState = createPersistentState<{ mode: AssistantMode }>('panel:assistant', {
  mode: 'off',
});

async function signIn(device: Device, email: string): Promise<string> {
  if (!(await signInTestUser(device, email))) {
    return 'Already signed in. Sign out or erase the phone first.';
  }
  await devClient.setAssistantMode({ email, ...assistantState.getValue() });
  return `Signed in as ${email}.`;
}

async function setCredits(device: Device, credits: number): Promise<string> {
  await updateSignedInUser(device, email => devClient.setCredits({ email, credits }));
  return `The balance is ${credits}.`;
}

async function setAssistantMode(device: Device, mode: AssistantMode): Promise<string> {
  await updateSignedInUser(device, email => devClient.setAssistantMode({ email, mode }));
  assistantState.updateValue({ mode });
  return '';
}

async function addSampleData(device: Device): Promise<string> {
  const today = toCalendarDate(device.services.clock.now());
  await updateSignedInUser(device, email => devClient.pushSampleData({ email, today }));
  return 'Sample data added.';
}

async function erasePhone(): Promise<string> {
  await clear();
  localStorage.clear();
  location.reload();
  return '';
}

export function AccountCard({ device }: DeviceProps): ReactElement {
  const [status, runTask] = useTaskStatus();
  const { mode } = useObservable(assistantState);
  return (
    <Card title="Account" hint="The test login skips onboarding and has 1,000 credits.">
      <InputForm
        label="Test login address"
        type="email"
        defaultValue={TEST_LOGIN_EMAIL}
        submitLabel="Test login"
        isPrimary
        onSubmit={email => runTask(() => signIn(device, email))}
      />
      <InputForm
        label="Credit balance"
        type="number"
        defaultValue="0"
        submitLabel="Set credits"
        onSubmit={credits => runTask(() => setCredits(device, Number(credits)))}
      />
      <SelectRow
        label="Assistant"
        value={mode}
        optionLabels={ASSISTANT_MODE_LABELS}
        onChange={nextMode => runTask(() => setAssistantMode(device, nextMode))}
      />
      <div className="buttons">
        <button onClick={() => runTask(() => addSampleData(device))}>Add sample data</button>
        <button onClick={() => runTask(erasePhone)}>Erase phone</button>
      </div>
      <output>{status}</output>
    </Card>
  );
}
