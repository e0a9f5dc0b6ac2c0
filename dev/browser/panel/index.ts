export { DevHost } from './DevHost';
