export { Photo } from './Photo';
export { PhotoField } from './PhotoField';
export { PhotoThumbnail } from './PhotoThumbnail';
export { usePhotoPicker } from './usePhotoPicker';
