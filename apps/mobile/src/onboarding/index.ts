export { buildDefaultProfile } from './defaultProfile';
export { getSetupPosition, type SetupStep, type SetupStepProps } from './setupSteps';
export * from './signInHooks';
