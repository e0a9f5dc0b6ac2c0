export { SessionEndNotice } from './SessionEndNotice';
export { SignInError } from './SignInError';
export { useSetupProgress } from './useSetupProgress';
