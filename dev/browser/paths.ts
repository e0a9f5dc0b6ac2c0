/** Vite proxies this prefix to the API, so the app needs no cross-origin requests. */
export const API_PATH = '/api';

/** `GET /samples/<id>?date=YYYY-MM-DD` renders a sample image. */
export const SAMPLES_PATH = '/samples';
