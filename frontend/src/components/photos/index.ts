export { DraftPhotos } from './DraftPhotos';
export { PhotoGallery } from './PhotoGallery';
export { PhotoLabel } from './PhotoLabel';
export { PhotoView } from './PhotoView';
export { pickPhotos } from './pickPhotos';
export { SavedPhotos } from './SavedPhotos';
export { useAddPhotos } from './useAddPhotos';
