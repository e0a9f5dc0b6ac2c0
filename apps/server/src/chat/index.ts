export { createChatAnswerer, type AnswerChatTurn, type ChatAnswer } from './answers';
export { createImageScanner, type ScanImage } from './imageScanner';
export { createChatRoutes } from './routes';
