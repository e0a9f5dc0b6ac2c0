export { ChatIntroduction } from './ChatIntroduction';
export { Composer } from './Composer';
export { ConsentPrompt } from './ConsentPrompt';
export { Timeline } from './Timeline';
export { useMessageSender } from './useMessageSender';
