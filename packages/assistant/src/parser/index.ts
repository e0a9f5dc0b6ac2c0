export { parseCaption, parseMessage } from './parser';
export { warmUpParser } from './warmUp';
