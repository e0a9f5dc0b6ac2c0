export { storeChanges } from './push';
export { createSyncRoutes } from './routes';
