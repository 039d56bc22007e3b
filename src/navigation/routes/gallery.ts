export { Fragment as GalleryProvider } from 'react';

export const galleryModules = {};
export const galleryScreens = {};
