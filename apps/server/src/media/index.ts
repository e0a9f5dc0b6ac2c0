export { deleteUnreferencedMedia } from './cleanup';
export { createDirectoryMediaStore, type MediaStore } from './mediaStore';
export type { NormalizePhoto } from './photos';
export { createMediaRoutes } from './routes';
