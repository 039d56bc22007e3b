export { UploadProvider as GalleryProvider } from '../../components/media/UploadProvider';

export const galleryModules = {};
export const galleryScreens = {};
