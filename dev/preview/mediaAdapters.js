export const previewMediaAdapters = {};
