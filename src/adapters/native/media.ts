import type { MediaAdapters } from '../mediaTypes';
import { filePicker } from './filePicker';
import { remoteImage } from './remoteImage';
import { VideoPlayer } from './VideoPlayer';

export const nativeMediaAdapters: MediaAdapters = {
  filePicker,
  remoteImage,
  VideoPlayer,
};
