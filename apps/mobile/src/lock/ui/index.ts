export { AppLockSwitch } from './AppLockSwitch';
