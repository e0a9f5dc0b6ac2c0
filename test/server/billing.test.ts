import type { ProductId } from '@homnay/contracts';
import { describe, expect, it } from 'vitest';

import { createFakePurchase } from '../../dev/server/client';
import { buildList, TEXT_ANSWER } from '../support/server/fixtures';
import { startServerForFile } from '../support/server/hooks';
import type { TestUser } from '../support/server/testServer';

const server = await startServerForFile({ answerChatTurn: async () => TEXT_ANSWER });

async function buyProduct(user: TestUser, productId: ProductId) {
  return (await user.send('POST /billing/verify', createFakePurchase(productId))).body;
}

describe('balance', () => {
  it('renews the grant at the start of the UTC month, with no carry-over', async () => {
    server.clock.set('2027-01-31T23:59:59.999Z');
    const user = await server.signIn();
    expect((await user.sendChat()).body.account.credits).toBe(29);
    expect((await user.getAccount()).credits).toBe(29);

    server.clock.advance(1);
    expect((await user.getAccount()).credits).toBe(30);
  });

  it('spends the grant before top-ups, which do not expire', async () => {
    server.clock.set('2027-01-15');
    const user = await server.signIn(undefined, { credits: 1 });
    await buyProduct(user, 'credits_100');
    expect((await user.sendChat({ image: Buffer.from('image') })).body.account.credits).toBe(99);

    server.clock.set('2027-06-01');
    expect((await user.getAccount()).credits).toBe(30 + 99);
  });

  it('follows the highest unexpired plan, whatever the order of purchase', async () => {
    server.clock.set('2027-01-01');
    const user = await server.signIn();
    await user.sendChat();
    expect(await buyProduct(user, 'ultra_monthly')).toMatchObject({
      plan: 'ultra',
      planExpiresAt: Date.parse('2027-01-31'),
      credits: 1999,
    });

    server.clock.set('2027-01-20');
    expect((await buyProduct(user, 'pro_monthly')).plan).toBe('ultra');
    server.clock.set('2027-01-31');
    expect(await user.getAccount()).toMatchObject({ plan: 'pro', credits: 499 });
  });

  it('takes nothing from top-ups when a plan expires after more than the free grant was spent', async () => {
    server.clock.set('2027-01-01');
    const user = await server.signIn();
    await buyProduct(user, 'pro_monthly');
    await server.dev.setCredits({ email: user.email, credits: 0 });
    await buyProduct(user, 'credits_100');

    server.clock.set('2027-01-31');
    expect(await user.getAccount()).toMatchObject({
      plan: 'free',
      planExpiresAt: null,
      credits: 100,
    });
  });
});

describe('POST /billing/verify', () => {
  it('credits a purchase once when it is sent concurrently', async () => {
    const user = await server.signIn();
    const purchase = createFakePurchase('credits_500');
    const responses = await Promise.all(
      buildList(8, () => user.send('POST /billing/verify', purchase))
    );
    expect(responses.map(({ body }) => body.credits)).toEqual(Array(8).fill(530));
  });

  it('refuses a token that paid for another product', async () => {
    const user = await server.signIn();
    const purchase = { ...createFakePurchase('credits_100'), productId: 'credits_500' };
    expect((await user.send('POST /billing/verify', purchase)).body.error.code).toBe(
      'purchase_refused'
    );
  });

  it('restores a plan, but not a pack, to the successor of a deleted account', async () => {
    const user = await server.signIn();
    const [plan, pack] = [createFakePurchase('pro_monthly'), createFakePurchase('credits_100')];
    await user.send('POST /billing/verify', plan);
    await user.send('POST /billing/verify', pack);
    await user.send('DELETE /account');

    const successor = await server.signIn(user.email);
    expect((await successor.send('POST /billing/verify', pack)).status).toBe(422);
    expect((await successor.send('POST /billing/verify', plan)).body.credits).toBe(500);
  });
});
