import { createServer } from 'node:net';

import { verifyResponseSchema } from '@homnay/contracts';
import { createSmtpMailer } from '@homnay/server';
import { describe, expect, it } from 'vitest';

import { buildList } from '../support/server/fixtures';
import { listenForTest, startServerForFile, startServerForTest } from '../support/server/hooks';
import { generateEmail } from '../support/server/testServer';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const server = await startServerForFile();
const { send } = server.anonymous;

async function requestLink(email = generateEmail(), language?: string) {
  expect((await send('POST /auth/link', { email, language })).status).toBe(204);
  return server.inbox.listMails()[0];
}

describe('sign-in link', () => {
  it('survives HEAD and GET, signs in on the first POST and refuses the second', async () => {
    const { to, link, token } = await requestLink();
    expect(link).toBe(`${server.url}/auth/open?token=${token}`);

    expect((await fetch(link, { method: 'HEAD' })).status).toBe(200);
    expect(await (await fetch(link)).text()).toContain(`href="homnay://auth?token=${token}"`);

    const { body } = await send('POST /auth/verify', { token });
    expect(verifyResponseSchema.parse(body).account).toMatchObject({
      email: to,
      plan: 'free',
      credits: 30,
      consents: { ai: false, diagnostics: false },
    });
    expect((await send('POST /auth/verify', { token })).body.error.code).toBe('link_expired');
  });

  it('yields one session when it is verified concurrently', async () => {
    const { token } = await requestLink();
    const responses = await Promise.all(buildList(8, () => send('POST /auth/verify', { token })));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(401)]);
  });

  it('creates one account when several links of a new address are verified concurrently', async () => {
    const email = generateEmail();
    await Promise.all(buildList(5, () => requestLink(email)));
    const responses = await Promise.all(
      server.inbox.listMails(email).map(({ token }) => send('POST /auth/verify', { token }))
    );
    expect(new Set(responses.map(({ body }) => body.account.id)).size).toBe(1);
  });

  it('expires after 15 minutes', async () => {
    const [first, second] = [await requestLink(), await requestLink()];
    server.clock.advance(15 * MINUTE_MS - 1);
    expect((await send('POST /auth/verify', { token: first.token })).status).toBe(200);
    server.clock.advance(1);
    expect((await send('POST /auth/verify', { token: second.token })).status).toBe(401);
  });

  it('is refused, and not consumed, for another address', async () => {
    const { to, token } = await requestLink();
    expect((await send('POST /auth/verify', { token, email: generateEmail() })).status).toBe(401);
    expect((await send('POST /auth/verify', { token, email: to })).status).toBe(200);
  });

  it('reaches the same account whatever the case and padding of the address', async () => {
    const user = await server.signIn();
    const { token } = await requestLink(` ${user.email.toUpperCase()} `);
    expect((await send('POST /auth/verify', { token })).body.account.id).toBe(user.id);
  });

  it.each([
    ['en', 'Sign in to Homnay'],
    ['vi', 'Đăng nhập vào Homnay'],
    ['es', 'Inicia sesión en Homnay'],
    ['fr', 'Connectez-vous à Homnay'],
  ])('has a mail and a page in %s', async (language, title) => {
    const { subject, html, link } = await requestLink(generateEmail(), language);
    expect(subject).toBe(title);
    expect(html).toContain(`href="${link}"`);

    const page = await fetch(link, { headers: { 'accept-language': `${language}-CA,de;q=0.5` } });
    expect(await page.text()).toContain(title);
    expect(page.headers.get('referrer-policy')).toBe('no-referrer');
    expect(page.headers.get('cache-control')).toBe('no-store');
  });

  it('is limited to 5 mails per address', async () => {
    const email = generateEmail();
    await Promise.all(buildList(5, () => requestLink(email)));

    const { status, headers } = await send('POST /auth/link', { email: email.toUpperCase() });
    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(14 * 60);
    expect(server.inbox.listMails(email)).toHaveLength(5);
    await requestLink(generateEmail());
  });

  it('answers 502 while SMTP refuses, without using up the limit', async () => {
    const port = await listenForTest(createServer(socket => socket.end('421 Unavailable\r\n')));
    const mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'hello@homnay.test');
    const { anonymous } = await startServerForTest({ mailer });
    const email = generateEmail();
    for (let attempt = 0; attempt < 6; attempt++) {
      expect((await anonymous.send('POST /auth/link', { email })).status).toBe(502);
    }
  });
});

describe('session', () => {
  it('ends on sign-out, for that phone only', async () => {
    const firstPhone = await server.signIn();
    const secondPhone = await server.signIn(firstPhone.email);
    expect((await firstPhone.send('POST /auth/sign-out')).status).toBe(204);
    expect((await firstPhone.send('GET /sync/pull')).body.error.code).toBe('unauthorized');
    expect((await secondPhone.send('GET /sync/pull')).status).toBe(200);
  });

  it('expires after 180 days without use', async () => {
    const [activeUser, idleUser] = [await server.signIn(), await server.signIn()];
    server.clock.advance(179 * DAY_MS);
    await activeUser.getAccount();
    server.clock.advance(2 * DAY_MS);
    expect((await activeUser.send('GET /sync/pull')).status).toBe(200);
    expect((await idleUser.send('GET /sync/pull')).status).toBe(401);
  });
});
