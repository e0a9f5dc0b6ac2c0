export { readAccount, saveAccount, sendPendingRevocations, setConsent } from './account';
export { AccountContext, ProfileContext, useAccount, useProfile } from './contexts';
export { readProfile, saveProfile } from './profile';
