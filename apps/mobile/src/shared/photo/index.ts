export { compressPhoto, type LocalPhoto } from './localPhoto';
export { Photo, PrivatePhoto } from './Photo';
export { PhotoListField } from './PhotoListField';
