export { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
