export * from './backgroundTask';
export { ServicesContext, useServices, useSession } from './contexts';
export { useCurrentMinute, useIsOnline, useObservable, useToday } from './deviceState';
export { createQueryClient } from './queryClient';
export { createRequiredContext } from './requiredContext';
export { runSteps } from './runSteps';
export type { Session } from './session';
export { SessionProvider } from './SessionProvider';
export { useStoreQuery } from './storeQuery';
