export { readChatContext } from './chatContext';
export { executeAction } from './executeAction';
export { undoAction } from './undoAction';
