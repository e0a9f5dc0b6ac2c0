export { buildDefaultProfile } from './defaultProfile';
export { SessionEndNotice } from './SessionEndNotice';
export { getSetupPosition, type SetupStep, type SetupStepProps } from './setupSteps';
export { SignInError } from './SignInError';
export * from './signInHooks';
export { useSetupProgress } from './useSetupProgress';
