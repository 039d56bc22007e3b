import { ArchiveFormScreen } from '../../screens/archive/ArchiveFormScreen';
import { ArchiveItemScreen } from '../../screens/archive/ArchiveItemScreen';
import { AlbumFormScreen } from '../../screens/gallery/AlbumFormScreen';
import { AlbumScreen } from '../../screens/gallery/AlbumScreen';
import { PhotoScreen } from '../../screens/gallery/PhotoScreen';
import { VideoFormScreen } from '../../screens/gallery/VideoFormScreen';
import { VideoScreen } from '../../screens/gallery/VideoScreen';

export const galleryScreens = {
  Album: AlbumScreen,
  AlbumForm: AlbumFormScreen,
  Photo: PhotoScreen,
  Video: VideoScreen,
  VideoForm: VideoFormScreen,
  ArchiveItem: ArchiveItemScreen,
  ArchiveForm: ArchiveFormScreen,
};
