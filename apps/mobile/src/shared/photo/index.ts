export { compressPhoto, type LocalPhoto, pickPhotos } from './localPhoto';
export { Photo, PrivatePhoto } from './Photo';
export { PhotoListField } from './PhotoListField';
