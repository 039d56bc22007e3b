import type { MediaAdapters } from '../mediaTypes';

export const nativeMediaAdapters: MediaAdapters = {};
