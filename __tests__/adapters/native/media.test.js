import FastImage from '@d11/react-native-fast-image';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { nativeMediaAdapters } from '../../../src/adapters/native/media';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual(
    '../../../node_modules/@react-native-documents/picker/src/errors',
  ),
  ...jest.requireActual(
    '../../../node_modules/@react-native-documents/picker/src/fileTypes',
  ),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///cache/1/copy' },
  ]),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
  },
}));
jest.mock('react-native-print', () => ({}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('@d11/react-native-fast-image', () => {
  const { View } = require('react-native');
  return Object.assign(props => <View testID="image" {...props} />, {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  });
});
jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  return { WebView: props => <View testID="player" {...props} /> };
});

const { filePicker, remoteImage, VideoPlayer } = nativeMediaAdapters;

afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

describe('image picker', () => {
  test('a photo that was re-encoded from HEIC is reported as JPEG', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        {
          uri: 'file:///a',
          fileName: 'a.heic',
          type: 'image/heic',
          fileSize: 9,
        },
      ],
    });

    expect(await filePicker.pickImages(5)).toEqual({
      status: 'picked',
      files: [
        { uri: 'file:///a', name: 'a.heic', mime: 'image/jpeg', size: 9 },
      ],
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'failed'],
    [{ assets: [{}] }, 'failed'],
  ])('the response %j is %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);

    expect(await filePicker.takePhoto()).toEqual({ status });
  });

  test.each([
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('on iOS a camera that is %s is not opened', async (permission, status) => {
    request.mockResolvedValueOnce(permission);

    expect(await filePicker.takePhoto()).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('on Android the camera opens without a permission request', async () => {
    Platform.OS = 'android';
    launchCamera.mockResolvedValue({ didCancel: true });

    await filePicker.takePhoto();

    expect(request).not.toHaveBeenCalled();
    expect(launchCamera).toHaveBeenCalled();
  });
});

describe('document picker', () => {
  test('a document without metadata is still returned', async () => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: null, type: null, size: null },
    ]);

    expect(await filePicker.pickDocument('scan')).toEqual({
      status: 'picked',
      files: [
        { uri: expect.any(String), name: 'document', mime: null, size: null },
      ],
    });
  });

  test('a picked document is copied to the documents directory', async () => {
    pick.mockResolvedValue([{ uri: 'file:///tmp/Inbox/ledger.csv' }]);

    const { files } = await filePicker.pickDocument('spreadsheet');

    expect(files[0].uri).toMatch(/^file:\/\/\/cache\/documents\//);
    expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
      '/cache/1/copy',
      files[0].uri.replace('file://', ''),
    );
  });

  test('a document that cannot be copied is a failed pick', async () => {
    pick.mockResolvedValue([{ uri: 'content://1' }]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'No space left' },
    ]);

    expect(await filePicker.pickDocument('spreadsheet')).toEqual({
      status: 'failed',
    });
  });

  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
  ])('the error %s is %s', async (code, status) => {
    pick.mockRejectedValue(Object.assign(new Error(code), { code }));

    expect(await filePicker.pickDocument('spreadsheet')).toEqual({ status });
  });

  test('a file part without a type gets the generic one', () => {
    const append = jest.spyOn(FormData.prototype, 'append');

    filePicker.createFormData({ uri: 'content://1', name: 'a', mime: null });

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'content://1',
      name: 'a',
      type: 'application/octet-stream',
    });
  });
});

describe('remote image', () => {
  test('the request carries the headers', () => {
    const headers = { Authorization: 'Bearer token' };

    render(
      <remoteImage.View uri="https://nyas.example/media/1" headers={headers} />,
    );

    expect(screen.getByTestId('image').props.source.headers).toEqual(headers);
  });

  test('erasing clears both caches', async () => {
    await remoteImage.eraseCache();

    expect(FastImage.clearMemoryCache).toHaveBeenCalled();
    expect(FastImage.clearDiskCache).toHaveBeenCalled();
  });
});

describe('video player', () => {
  function renderPlayer(props) {
    render(<VideoPlayer videoId="-bcDEF_1234" onError={() => {}} {...props} />);
    return screen.getByTestId('player').props;
  }

  test('the page names the video and has an https origin', () => {
    expect(renderPlayer().source).toEqual({
      html: expect.stringContaining('videoId: "-bcDEF_1234"'),
      baseUrl: expect.stringMatching(/^https:/),
    });
  });

  test('a video id cannot add markup to the page', () => {
    expect(
      renderPlayer({ videoId: '"</script><b>' }).source.html,
    ).not.toContain('<b>');
  });

  test.each(['onError', 'onMessage'])(
    '%s of the web view reports a failure',
    handlerName => {
      const onError = jest.fn();

      renderPlayer({ onError })[handlerName]();

      expect(onError).toHaveBeenCalled();
    },
  );

  test('only https links leave the player', () => {
    Linking.openURL.mockResolvedValue();
    const { onOpenWindow } = renderPlayer();

    onOpenWindow({ nativeEvent: { targetUrl: 'tel:100' } });
    onOpenWindow({ nativeEvent: { targetUrl: 'https://youtu.be/a' } });

    expect(Linking.openURL.mock.calls).toEqual([['https://youtu.be/a']]);
  });
});
