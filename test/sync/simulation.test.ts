import type { Change } from '@homnay/contracts';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { hasErrorCode } from '../../apps/mobile/src/api';
import { buildDelete, buildUpsert, selectRecords } from '../../apps/mobile/src/database';
import { readSyncBacklog, synchronizeRecords } from '../../apps/mobile/src/sync';
import {
  connectPhone,
  dropResponse,
  type ConnectedPhone,
  type Interceptor,
} from '../support/connectPhone';
import { createTestSession, dropRequest } from '../support/phone';
import { buildTestTransaction } from '../support/records';
import { generateEmail, startTestServer, type TestServer } from '../support/server/testServer';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const YEAR_MS = 365 * 24 * 60 * 60_000;

const FAULTS = [
  'none',
  'lostRequest',
  'lostResponse',
  'repeatLater',
  'editInFlight',
  'restart',
] as const;

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 0, 1, 1000),
  operation: fc.constantFrom('write', 'write', 'write', 'sync', 'sync', 'repeatRequest'),
  // Few ids, so that phones often write the same record, as they do with deterministic ids.
  recordIndex: fc.nat(7),
  isDeletion: fc.nat(9).map(value => value === 9),
  fault: fc.constantFrom(...FAULTS),
  faultPath: fc.constantFrom('/sync/push', '/sync/pull'),
});

const scenarioArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, 0, -5000, YEAR_MS, -YEAR_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(stepArbitrary, { minLength: 60, maxLength: 60 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function listTransactions({ store }: ConnectedPhone) {
  return selectRecords(store.db, 'transaction').orderBy('id').execute();
}

function createSimulation() {
  const committedChanges: Change[] = [];
  /** Notes that a phone replaced after seeing them. None may survive, whatever the clocks say. */
  const overwrittenNotes = new Set<string>();
  const repeatableRequests: (() => Promise<Response>)[] = [];

  async function writeRecord(phone: ConnectedPhone, { recordIndex, isDeletion }: Step) {
    const id = `record-${recordIndex}`;
    const note = `write ${committedChanges.length}`;
    const previous = (await listTransactions(phone)).find(transaction => transaction.id === id);
    if (previous) overwrittenNotes.add(previous.note);
    const unsubscribe = phone.store.commits.subscribe(commit =>
      committedChanges.push(...commit.localChanges)
    );
    await phone.store.writeRecords([
      isDeletion
        ? buildDelete('transaction', id)
        : buildUpsert('transaction', buildTestTransaction({ id, note })),
    ]);
    unsubscribe();
  }

  async function synchronizeWithFault(phone: ConnectedPhone, step: Step) {
    const interceptors: Record<Step['fault'], Interceptor> = {
      none: forwardRequest => forwardRequest(),
      lostRequest: dropRequest,
      lostResponse: dropResponse,
      repeatLater: forwardRequest => {
        repeatableRequests.push(forwardRequest);
        return dropRequest(forwardRequest);
      },
      editInFlight: forwardRequest => forwardRequest().finally(() => writeRecord(phone, step)),
      restart: forwardRequest => forwardRequest().finally(() => phone.store.close()),
    };
    phone.interceptors.set(step.faultPath, interceptors[step.fault]);
    await synchronizeRecords(phone).catch((error: unknown) => {
      if (step.fault !== 'restart' && !hasErrorCode(error, 'unreachable')) throw error;
    });
    phone.interceptors.clear();
    if (step.fault === 'restart') phone.store = (await createTestSession(phone)).store;
  }

  async function runStep(phone: ConnectedPhone, step: Step) {
    phone.clock.advance(step.elapsedMs);
    if (step.operation === 'write') await writeRecord(phone, step);
    else if (step.operation === 'sync') await synchronizeWithFault(phone, step);
    else await repeatableRequests[step.recordIndex % repeatableRequests.length]?.();
  }

  return { committedChanges, overwrittenNotes, runStep };
}

it.each(Array.from({ length: SEED_COUNT }, (_, seed) => seed))(
  'converges three phones on the last write of each record with seed %i',
  async seed => {
    const [{ clockOffsetsMs, steps }] = fc.sample(fc.noBias(scenarioArbitrary), {
      seed,
      numRuns: 1,
    });
    const email = generateEmail();
    const phones: ConnectedPhone[] = [];
    for (const offsetMs of clockOffsetsMs) phones.push(await connectPhone(server, email, offsetMs));
    const { committedChanges, overwrittenNotes, runStep } = createSimulation();

    for (const step of steps) await runStep(phones[step.phoneIndex], step);
    const newPhone = await connectPhone(server, email);
    for (const phone of [...phones, ...phones, newPhone]) await synchronizeRecords(phone);

    const transactions = await listTransactions(newPhone);
    for (const phone of phones) {
      expect(await listTransactions(phone)).toEqual(transactions);
      expect(await readSyncBacklog(phone.store.db)).toMatchObject({
        unsyncedCount: 0,
      });
    }

    const expectedIds = new Set(committedChanges.map(change => change.id));
    for (const { id, deletedAt } of committedChanges) {
      if (deletedAt !== null) expectedIds.delete(id);
    }
    expect(transactions.map(transaction => transaction.id)).toEqual([...expectedIds].sort());

    for (const { id, ...payload } of transactions) {
      const versions = committedChanges.filter(change => change.id === id);
      const updatedAt = Math.max(...versions.map(change => change.updatedAt));
      expect(versions).toContainEqual(expect.objectContaining({ updatedAt, payload }));
      expect(overwrittenNotes).not.toContain(payload.note);
    }
  }
);
