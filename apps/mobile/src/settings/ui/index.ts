export { AccountSettings } from './AccountSettings';
export { DataSettings } from './DataSettings';
export { DeleteAccountButton } from './DeleteAccountButton';
export { NotificationSettings } from './NotificationSettings';
export { PreferenceSettings } from './PreferenceSettings';
export { SignOutButton } from './SignOutButton';
