import { createHash, randomUUID } from 'node:crypto';

import {
  buildMediaUrl,
  SINGLETON_IDS,
  type Account,
  type DraftUpdate,
  type ScanDraft,
  type Transaction,
} from '@homnay/contracts';

import { readChatContext } from '../../apps/mobile/src/actions';
import { buildUpsert, selectRecords, type ScanEdits } from '../../apps/mobile/src/database';
import { createI18n } from '../../apps/mobile/src/i18n';
import type { Services } from '../../apps/mobile/src/native';
import { saveAccount } from '../../apps/mobile/src/profile';
import { applyDraftUpdate } from '../../apps/mobile/src/scan';
import { enqueueScans } from '../../apps/mobile/src/scan/batches';
import { readDraft } from '../../apps/mobile/src/scan/readDraft';
import { confirmDraft } from '../../apps/mobile/src/scan/saveDraft';
import {
  editScan,
  findScan,
  runScanCommand,
  updateScan,
  type ScanCommand,
} from '../../apps/mobile/src/scan/scans';
import { createTestSession } from '../support/phone';
import { buildTestProfile, buildTestTransaction } from '../support/records';
import { buildTestReading } from '../support/scan';

export const TEST_ACCOUNT: Account = {
  id: randomUUID(),
  email: 'user@homnay.test',
  plan: 'free',
  planExpiresAt: null,
  credits: 10,
  consents: { ai: true, diagnostics: false },
};

export const SPLIT_ITEMS = [
  { name: 'Phở', amountMinor: 60_000, categoryId: null },
  { name: 'Trà', amountMinor: 27_000, categoryId: 'expense:gift' },
].map(item => ({ ...item, quantity: null, isExcluded: false }));
export const SPLIT_EDITS: ScanEdits = { itemList: { currency: 'VND', items: SPLIT_ITEMS } };

const OPEN_DRAFT = { kind: 'transaction', transactionType: 'expense', currency: 'VND' } as const;

export function buildTestPhoto(content: string = randomUUID()) {
  return {
    mediaUrl: buildMediaUrl(randomUUID()),
    sha256: createHash('sha256').update(content).digest('hex'),
    isOversized: false,
  };
}

export async function createScanPhone(overrides: Partial<Pick<Services, 'fetch'>> = {}) {
  const baseSession = await createTestSession(overrides);
  const { clock, store } = baseSession;
  const { t } = createI18n('en');
  const session = {
    ...baseSession,
    t,
    readContext: () => readChatContext(baseSession, { language: 'en', t }),
  };
  const setAccount = (values: Partial<Account>) =>
    store.runTransaction(({ db }) => saveAccount(db, { ...TEST_ACCOUNT, ...values }));
  await store.writeRecords([
    buildUpsert('profile', { id: SINGLETON_IDS.profile, ...buildTestProfile() }),
  ]);
  await setAccount({});

  function runCommand<Result>(scanId: string, command: ScanCommand<Result>) {
    clock.advance(1000);
    return runScanCommand(session, scanId, command);
  }

  async function enqueuePhoto(caption = '', photo = buildTestPhoto()) {
    const [scanId = ''] = await enqueueScans(session, { photos: [photo], caption });
    return scanId;
  }

  return {
    session,
    store,
    setAccount,
    runCommand,
    enqueuePhoto,
    async addDraft(reading: ScanDraft = buildTestReading(), photo = buildTestPhoto()) {
      const scanId = await enqueuePhoto('', photo);
      await runCommand(scanId, (...target) =>
        updateScan(...target, { status: 'scanned', reading })
      );
      return scanId;
    },
    addTypedTransaction: (overrides: Partial<Transaction>) =>
      store.writeRecords([buildUpsert('transaction', buildTestTransaction(overrides))]),
    findScan: (scanId: string) => findScan(store.db, scanId),
    readDraft: (scanId: string) => runCommand(scanId, ({ db }, scan) => readDraft(db, scan)),
    editDraft: (scanId: string, edits: ScanEdits) =>
      runCommand(scanId, (...target) => editScan(...target, edits)),
    confirmDraft: (scanId: string, acknowledgedDuplicateId?: string) =>
      runCommand(scanId, (...target) => confirmDraft(...target, { t, acknowledgedDuplicateId })),
    applyUpdate: (scanId: string, update: DraftUpdate) =>
      store.runTransaction(transaction =>
        applyDraftUpdate(transaction, session, { scanId, openDraft: OPEN_DRAFT }, update)
      ),
    listTransactions: () =>
      selectRecords(store.db, 'transaction').orderBy('amountMinor', 'desc').execute(),
  };
}

export type ScanPhone = Awaited<ReturnType<typeof createScanPhone>>;
