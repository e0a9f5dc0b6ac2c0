import type { Services } from '../../apps/mobile/src/native';
import { createFakeClock } from '../fakes/clock';
import { createTestSession, dropRequest } from './phone';
import type { TestServer } from './server/testServer';

/** Receives the function that forwards the request to the server. */
export type Interceptor = (forwardRequest: () => Promise<Response>) => Promise<Response>;

export const dropResponse: Interceptor = async forwardRequest => {
  await forwardRequest();
  return dropRequest();
};

/** Signs a phone in to `server` over a connection into which a test can inject faults. */
export async function connectPhone(server: TestServer, email: string, clockOffsetMs = 0) {
  const interceptors = new Map<string, Interceptor>();
  const fetch: Services['fetch'] = (url, init) => {
    const { pathname } = new URL(url);
    const interceptor = interceptors.get(pathname);
    interceptors.delete(pathname);
    const forwardRequest = () => server.fetch(url, init);
    return interceptor ? interceptor(forwardRequest) : forwardRequest();
  };
  const { sessionToken } = await server.signIn(email);
  const clock = createFakeClock(server.clock.now().getTime() + clockOffsetMs);
  return {
    ...(await createTestSession({ fetch, clock, sessionToken })),
    /** By path. Each applies to one request. */
    interceptors,
  };
}

export type ConnectedPhone = Awaited<ReturnType<typeof connectPhone>>;
