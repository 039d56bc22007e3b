import { DateInput } from './DateInput';
import { files } from './files';
import { previewMediaAdapters } from './mediaAdapters';
import { PdfCanvas } from './PdfCanvas';
import { plainCipher } from './plainCipher';

function createStore(prefix) {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

const network = {
  subscribe(listener) {
    const report = () => listener(navigator.onLine);
    const eventNames = ['online', 'offline'];
    eventNames.forEach(name => window.addEventListener(name, report));
    report();
    return () =>
      eventNames.forEach(name => window.removeEventListener(name, report));
  },
};

export const previewAdapters = {
  ...previewMediaAdapters,
  keystore: createStore('keystore/'),
  storage: createStore('storage/'),
  cipher: plainCipher,
  network,
  files,
  datePicker: { presentation: 'inline', View: DateInput },
  PdfView: PdfCanvas,
  device: {
    name: 'Browser preview',
    getNow: () => new Date(),
    getLanguages: () => navigator.languages.map(tag => tag.split('-')[0]),
    openUrl: async url => window.open(url, '_blank', 'noopener'),
    openSettings: async () => {},
    hideSplash() {},
  },
};
