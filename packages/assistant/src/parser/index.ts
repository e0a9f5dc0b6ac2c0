export { parseCaption, parseMessage } from './parser';
