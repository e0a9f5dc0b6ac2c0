export { ConsentSwitch } from './ConsentSwitch';
export { ProfileFields } from './ProfileFields';
export { useProfileForm } from './useProfileForm';
