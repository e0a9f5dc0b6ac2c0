export { buildDefaultProfile } from './defaultProfile';
export { SessionEndNotice } from './SessionEndNotice';
export type { SetupStep, SetupStepProps } from './setupSteps';
export { SignInError } from './SignInError';
export * from './signInHooks';
export { useSetupProgress } from './useSetupProgress';
