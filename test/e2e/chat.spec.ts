import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getMessageField,
  getSavedEntries,
  openTab,
  sendMessage,
  test,
} from './support';

/** Opens the Chat tab. Resolves with a list that collects the bodies sent to `/chat`. */
async function openChat(page: Page) {
  const requests: unknown[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/chat')) requests.push(request.postDataJSON());
  });
  await openTab(page, 'Chat');
  return requests;
}

test('acceptance 4: a typed expense gives a card and a transaction, and costs one credit', async ({
  signIn,
  backend,
}) => {
  const { page, email } = await signIn({ credits: 10 });
  await openChat(page);

  await sendMessage(page, 'coffee 30k this morning');

  await expect(getSavedEntries(page)).toContainText(/Expense 30,000\s₫\s*Food · Cash wallet/);
  await expect(getButton(page, '9 credits')).toBeVisible();
  await expect(getMessageField(page)).toBeEmpty();
  await expect
    .poll(() => backend.pullRecords(email, 'transaction'))
    .toMatchObject([{ amountMinor: 30_000, source: 'chat' }]);
});

test('acceptance 5: Undo removes the transaction', async ({ signIn, backend }) => {
  const { page, email } = await signIn({ credits: 10 });
  await openChat(page);
  await sendMessage(page, 'coffee 30k this morning');
  await expect.poll(() => backend.pullRecords(email, 'transaction')).toHaveLength(1);

  await getButton(page, 'Undo').click();

  await expect(getSavedEntries(page)).toContainText('This entry was removed');
  await expect.poll(() => backend.pullRecords(email, 'transaction')).toEqual([]);
});

test('Undo expires after 10 s, and Edit updates the card', async ({ signIn }) => {
  const { page, advanceClock } = await signIn();
  await openChat(page);
  await sendMessage(page, 'taxi 80k');
  await expect(getButton(page, 'Undo')).toBeVisible();

  await advanceClock(10_000);
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 5000 });
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('85k');
  await getButton(page, 'Save').click();

  await expect(getSavedEntries(page)).toContainText('Expense 85,000 ₫');
});

test('acceptance 6: offline disables the chat input, and water can still be logged', async ({
  signIn,
}) => {
  const { page, updateSettings } = await signIn();
  await updateSettings({ isOnline: false });
  await openChat(page);

  await expect(page.getByText('Assistant needs a connection')).toBeVisible();
  await expect(getMessageField(page)).toBeDisabled();
  await expect(getButton(page, 'Speak')).toBeDisabled();

  await openTab(page, 'Water');
  await getButton(page, 'Add Water, 250 ml').click();
  await expect(getButton(page, /^Delete Water at/).first()).toBeAttached();
});

test('acceptance 7: with no credits the Paywall opens and nothing is sent', async ({ signIn }) => {
  const { page } = await signIn({ credits: 0 });
  const requests = await openChat(page);

  await sendMessage(page, 'lunch 45k');
  await expect(page.getByText('You are out of credits')).toBeVisible();
  await getButton(page, /^Buy 100 credits/).click();

  await expect(getButton(page, '100 credits')).toBeVisible();
  await expect(getMessageField(page)).toHaveValue('lunch 45k');
  expect(requests).toEqual([]);
});

test('the Paywall handles failed, cancelled, repeated and unavailable purchases', async ({
  signIn,
}) => {
  const { page, updateSettings } = await signIn({ credits: 30, settings: { billing: 'failed' } });
  await openChat(page);
  await getButton(page, '30 credits').click();

  await getButton(page, /^Buy Pro/).click();
  await expect(page.getByRole('alert')).toContainText('did not go through');
  await updateSettings({ billing: 'cancelled' });
  await getButton(page, /^Buy Pro/).click();
  await expect(page.getByRole('alert')).toBeHidden();

  await updateSettings({ billing: 'purchased' });
  await getButton(page, /^Buy Pro/).click();
  await getButton(page, '500 credits').click();
  await getButton(page, /^Buy 100 credits/).click();
  await getButton(page, '600 credits').click();
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText('Your purchases are restored')).toBeVisible();

  await updateSettings({ billing: 'unavailable' });
  await getButton(page, '600 credits').click();
  await expect(page.getByText('Purchases are not available yet')).toBeVisible();
});

test('a failed message survives a restart and costs nothing until it is answered', async ({
  signIn,
  backend,
}) => {
  const { page, email } = await signIn({ credits: 10 });
  await backend.setAssistantMode({ email, mode: 'timeout' });
  await openChat(page);
  await sendMessage(page, 'lunch and a glass of water');
  await expect(page.getByText('The assistant took too long.')).toBeVisible();

  await page.reload();
  await openChat(page);
  await backend.setAssistantMode({ email, mode: 'insufficient_credits' });
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Plans and credits' })).toBeVisible();
  await getButton(page, 'Back').click();
  await backend.setAssistantMode({ email, mode: 'canned' });
  await getButton(page, 'Try again').click();

  await expect(getSavedEntries(page)).toHaveCount(2);
  await expect(getButton(page, '9 credits')).toBeVisible();
});

test('without consent the chat offers only to turn it on', async ({ signIn }) => {
  const { page } = await signIn({ hasAiConsent: false });
  await openChat(page);
  await expect(page.getByText('The assistant is off')).toBeVisible();
  await expect(getMessageField(page)).toBeHidden();

  await getButton(page, 'Turn on AI processing').click();
  await sendMessage(page, 'drank 300 ml water');

  await expect(getSavedEntries(page)).toContainText('Water 300 ml');
});

test('the message field grows with its text, and the chat reads oldest first', async ({
  signIn,
}) => {
  const { page } = await signIn();
  await openChat(page);
  const getFieldHeight = async () => (await getMessageField(page).boundingBox())?.height ?? 0;
  const emptyHeight = await getFieldHeight();

  await getMessageField(page).fill('lunch 45k\ntaxi 80k\ndrank 300 ml water');
  expect(await getFieldHeight()).toBeGreaterThan(emptyHeight * 1.5);
  await getMessageField(page).press('Enter');

  await expect(getSavedEntries(page)).toHaveCount(3);
  expect(await getFieldHeight()).toBe(emptyHeight);
  // Playwright derives its own snapshots from the DOM order, so this reads Chromium's tree.
  const devtools = await page.context().newCDPSession(page);
  const { nodes } = await devtools.send('Accessibility.getFullAXTree');
  const readNode = (id?: string): string => {
    const node = nodes.find(({ nodeId }) => nodeId === id);
    return [node?.name?.value, ...(node?.childIds ?? []).map(readNode)].join(' ');
  };
  expect(readNode(nodes[0]?.nodeId)).toMatch(/lunch 45k.*All set!.*Expense 45,000/s);
});

test('voice sends once, after a silence or when the button is released', async ({ signIn }) => {
  const { page, dictateText } = await signIn();
  const requests = await openChat(page);

  await getButton(page, 'Speak').click();
  await dictateText('lunch 45k');
  await expect(getSavedEntries(page)).toHaveCount(1);

  await getButton(page, 'Speak').click({ trial: true });
  await page.mouse.down();
  await dictateText('taxi 80k');
  await expect(page.getByText('taxi 80k')).toBeVisible();
  await expect(page.getByText('Release to send')).toBeVisible();
  await page.mouse.up();

  await expect(getSavedEntries(page)).toHaveCount(2);
  expect(requests).toMatchObject([
    { text: 'lunch 45k', inputMode: 'spoken' },
    { text: 'taxi 80k', inputMode: 'spoken' },
  ]);
});

test('voice sends nothing when empty, abandoned or denied', async ({ signIn }) => {
  const { page, updateSettings } = await signIn();
  const requests = await openChat(page);

  await getButton(page, 'Speak').click();
  await getButton(page, 'Stop and send').click();
  await expect(page.getByText('I did not hear anything')).toBeVisible();

  await getButton(page, 'Speak').click();
  await openTab(page, 'Home');
  await openTab(page, 'Chat');
  await expect(getButton(page, 'Speak')).toBeVisible({ timeout: 3000 });

  await updateSettings({ microphone: 'denied' });
  await getButton(page, 'Speak').click();
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  expect(requests).toEqual([]);
});
