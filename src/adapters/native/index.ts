import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Adapters } from '../types';
import { cipher } from './cipher';
import { datePicker } from './datePicker';
import { device } from './device';
import { files } from './files';
import { keystore } from './keystore';
import { nativeMediaAdapters } from './media';
import { network } from './network';
import { PdfView } from './PdfView';

export const nativeAdapters: Adapters = {
  ...nativeMediaAdapters,
  storage: createAsyncStorage('nyas'),
  keystore,
  cipher,
  network,
  files,
  datePicker,
  PdfView,
  device,
};
