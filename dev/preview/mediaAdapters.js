import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

const ACCEPT_BY_KIND = {
  scan: '.pdf,.jpg,.jpeg,.png',
  spreadsheet: '.csv,.xlsx',
};

function openFileDialog(attributes) {
  const input = Object.assign(document.createElement('input'), attributes, {
    type: 'file',
  });
  return new Promise(resolve => {
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () =>
      resolve({
        status: 'picked',
        files: [...input.files].map(blob => ({
          uri: URL.createObjectURL(blob),
          name: blob.name,
          mime: blob.type || null,
          size: blob.size,
          blob,
        })),
      });
    input.click();
  });
}

const filePicker = {
  pickImages: maxCount =>
    openFileDialog({ accept: 'image/*', multiple: maxCount > 1 }),
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied'
      ? { status: 'denied' }
      : openFileDialog({ accept: 'image/*', capture: 'environment' });
  },
  pickDocument: kind => openFileDialog({ accept: ACCEPT_BY_KIND[kind] }),
  createFormData(file) {
    const formData = new FormData();
    formData.append('file', file.blob);
    return formData;
  },
};

// An <img> cannot send the token, so each image is fetched once into an object URL.
const objectUrls = new Map();

async function loadObjectUrl(uri, headers) {
  if (!objectUrls.has(uri)) {
    const response = await fetch(uri, { headers });
    if (!response.ok) {
      throw new Error(`GET ${uri} answered ${response.status}`);
    }
    objectUrls.set(uri, URL.createObjectURL(await response.blob()));
  }
  return objectUrls.get(uri);
}

function FetchedImage({ uri, headers, resizeMode, onLoad, onError }) {
  const [objectUrl, setObjectUrl] = useState(objectUrls.get(uri));
  const loadImage = useEffectEvent(source =>
    loadObjectUrl(source, headers).then(setObjectUrl, onError),
  );
  useEffect(() => {
    loadImage(uri);
  }, [uri]);
  return (
    <Image
      source={objectUrl}
      resizeMode={resizeMode}
      onLoad={() =>
        Image.getSize(objectUrl, (width, height) => onLoad({ width, height }))
      }
      style={StyleSheet.absoluteFill}
    />
  );
}

function IframePlayer({ videoId }) {
  return (
    <iframe
      title="YouTube"
      src={`https://www.youtube.com/embed/${videoId}?autoplay=1`}
      allow="autoplay; fullscreen"
      style={styles.player}
    />
  );
}

const styles = { player: { flex: 1, border: 0 } };

export const previewMediaAdapters = {
  filePicker,
  remoteImage: {
    View: FetchedImage,
    eraseCache: async () => objectUrls.clear(),
  },
  VideoPlayer: IframePlayer,
};
