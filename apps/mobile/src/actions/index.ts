export { readChatContext } from './chatContext';
export { executeAction } from './executeAction';
export { UNDO_WINDOW_MS, undoAction } from './undoAction';
