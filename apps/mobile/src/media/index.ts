export { deleteUnusedPhotos, type ImportedPhoto } from './photos';
export { listPendingUploads, uploadPendingPhotos } from './uploads';
