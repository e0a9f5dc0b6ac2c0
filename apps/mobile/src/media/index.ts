export { Photo } from './Photo';
export { PhotoField } from './PhotoField';
export { deleteUnusedPhotos, type ImportedPhoto } from './photos';
export { PhotoThumbnail } from './PhotoThumbnail';
export { listPendingUploads, uploadPendingPhotos } from './uploads';
export { usePhotoPicker } from './usePhotoPicker';
