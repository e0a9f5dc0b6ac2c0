export { signInTestUser } from './backend';
export { DevHost, InboxPage } from './DevHost';
