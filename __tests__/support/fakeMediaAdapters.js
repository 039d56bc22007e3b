import { Text, View } from 'react-native';

const PNG_CONTENT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A file as a picker returns it. The default is a 1 x 1 PNG. */
export function buildPickedFile({
  name = 'photo.png',
  mime = 'image/png',
  content = PNG_CONTENT,
} = {}) {
  const bytes = Buffer.from(content);
  return { uri: `file:///${name}`, name, mime, size: bytes.length, bytes };
}

function createFormData(file) {
  const formData = new FormData();
  formData.append('file', new Blob([file.bytes]), file.name);
  return formData;
}

/** Uploads a file as `client` without the app, and returns its file key. */
export async function uploadTestFile(client, file = buildPickedFile()) {
  const response = await fetch(`${client.address}/media`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${client.token}` },
    body: createFormData(file),
  });
  return (await response.json()).fileKey;
}

/** Every picker resolves to `result`. `setFiles(...files)` makes it a successful pick. */
function createFilePicker() {
  const getResult = async () => picker.result;
  const picker = {
    result: { status: 'picked', files: [buildPickedFile()] },
    setFiles(...files) {
      picker.result = { status: 'picked', files };
    },
    pickImages: getResult,
    takePhoto: getResult,
    pickDocument: getResult,
    createFormData,
  };
  return picker;
}

export function createFakeMediaAdapters() {
  return {
    filePicker: createFilePicker(),
    remoteImage: {
      View: props => <View testID="remote-image" {...props} />,
      eraseCache: jest.fn(async () => {}),
    },
    VideoPlayer: ({ videoId, onError }) => (
      <Text onError={onError}>{`Playing ${videoId}`}</Text>
    ),
  };
}
