import { expect, it, vi } from 'vitest';

import { createTestServices } from '../../../../test/support/phone';
import type { Biometrics } from '../native';
import { createAppLock } from './appLock';

const prompt = { message: '', cancelLabel: '', passcodeLabel: '' };

async function startEnabledLock() {
  const authenticateUser = vi.fn<Biometrics['authenticateUser']>(async () => 'success');
  const services = createTestServices({
    biometrics: { isEnrolled: async () => true, authenticateUser },
    getMonotonicMs: vi.fn(() => 0),
  });
  const lock = createAppLock(services);
  lock.start();
  await lock.enable(prompt);
  return { ...services, lock, authenticateUser };
}

it.each([
  { wallMs: 59_000, monotonicMs: 59_000, expectedStatus: 'unlocked' },
  { wallMs: 61_000, monotonicMs: 61_000, expectedStatus: 'locked' },
  { wallMs: 61_000, monotonicMs: 2000, expectedStatus: 'locked' },
  { wallMs: 10_000, monotonicMs: 600_000, expectedStatus: 'locked' },
  { wallMs: -3_600_000, monotonicMs: 0, expectedStatus: 'locked' },
])(
  'is $expectedStatus after $wallMs ms of wall time and $monotonicMs ms of monotonic time',
  async ({ wallMs, monotonicMs, expectedStatus }) => {
    const { lock, lifecycle, clock, getMonotonicMs } = await startEnabledLock();
    lifecycle.setValue('inactive');
    expect(lock.status.getValue()).toBe('covered');
    clock.advance(wallMs);
    getMonotonicMs.mockReturnValue(monotonicMs);
    lifecycle.setValue('background');

    lifecycle.setValue('active');

    expect(lock.status.getValue()).toBe(expectedStatus);
  }
);

it('starts locked, and stays locked after a cancelled prompt and a short absence', async () => {
  const services = await startEnabledLock();
  const lock = createAppLock(services);
  lock.start();
  services.authenticateUser.mockResolvedValueOnce('cancelled');
  await lock.unlock(prompt);
  services.lifecycle.setValue('background');
  services.lifecycle.setValue('active');
  expect(lock.status.getValue()).toBe('locked');

  await lock.unlock(prompt);

  expect(lock.status.getValue()).toBe('unlocked');
});

it('is not enabled when authentication fails', async () => {
  const { lock, authenticateUser } = await startEnabledLock();
  await lock.disable();
  authenticateUser.mockResolvedValueOnce('failed');
  await lock.enable(prompt);
  expect(lock.status.getValue()).toBe('disabled');
});
