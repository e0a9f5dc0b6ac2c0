export { readAccount, saveAccount, sendPendingRevocations, setConsent } from './account';
export { ConsentSwitch } from './ConsentSwitch';
export { AccountContext, ProfileContext, useAccount, useProfile } from './contexts';
export { readProfile, saveProfile } from './profile';
export { ProfileFields } from './ProfileFields';
export { useProfileForm } from './useProfileForm';
