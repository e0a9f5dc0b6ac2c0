/** Vite proxies this prefix to the API, so the app needs no cross-origin requests. */
export const API_PATH = '/api';

/** `GET /samples/<id>?date=YYYY-MM-DD` renders a sample image. */
export const SAMPLES_PATH = '/samples';

export function getSampleUri(id: string, date: string): string {
  return `${SAMPLES_PATH}/${id}?date=${date}`;
}

export const INBOX_PATH = '/inbox';

/** Opens the app alone, signed in as the test user. */
export const TEST_LOGIN_PATH = '/test-login';
