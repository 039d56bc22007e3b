// The libraries' native sides are replaced by the results that their documentation describes.
import { Buffer } from 'node:buffer';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import * as Keychain from 'react-native-keychain';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';

import { cipher } from '../../../src/adapters/native/cipher';
import { datePicker } from '../../../src/adapters/native/datePicker';
import { files } from '../../../src/adapters/native/files';
import { keystore } from '../../../src/adapters/native/keystore';
import { network } from '../../../src/adapters/native/network';
import { PdfView } from '../../../src/adapters/native/PdfView';

// quick-crypto implements Node's crypto API.
jest.mock('react-native-quick-crypto', () => ({
  ...require('node:crypto'),
  Buffer: require('node:buffer').Buffer,
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes =>
    require('node:buffer').Buffer.from(bytes).toString('base64'),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    writeFile: jest.fn(),
    exists: jest.fn(),
    unlink: jest.fn(),
  },
}));
jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const file = { path: '/cache/documents/a.pdf', name: 'a.pdf' };

describe('cipher', () => {
  const key = cipher.generateKey();

  test('encrypted Hindi text decrypts unchanged', () => {
    expect(cipher.decrypt(key, cipher.encrypt(key, 'श्री ₹'))).toBe('श्री ₹');
  });

  test('the same text encrypts differently each time', () => {
    expect(cipher.encrypt(key, 'a')).not.toBe(cipher.encrypt(key, 'a'));
  });

  test('another key is refused', () => {
    expect(() =>
      cipher.decrypt(cipher.generateKey(), cipher.encrypt(key, 'a')),
    ).toThrow();
  });
});

describe('keystore', () => {
  test('a missing entry is null', async () => {
    Keychain.getGenericPassword.mockResolvedValue(false);

    expect(await keystore.getItem('session')).toBeNull();
  });

  test('a refused write rejects', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(keystore.setItem('session', 'token')).rejects.toThrow(
      'session',
    );
  });
});

describe('network', () => {
  test("NetInfo's own probe is off", () => {
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  test.each([
    [null, true],
    [false, false],
  ])('isConnected %j is reported as %j', (isConnected, expected) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation(report =>
      report({ isConnected }),
    );

    network.subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('files', () => {
  test('a name cannot leave the documents directory', async () => {
    const { path } = await files.writeBytes(
      '../TR/2027 #1.pdf',
      new Uint8Array([1]),
    );

    expect(path).toBe('/cache/documents/..-TR-2027-1.pdf');
  });

  test('a byte order mark reaches the native module as bytes', async () => {
    const { path } = await files.writeText('ledger.csv', '\ufeff');

    expect(BlobUtil.fs.writeFile).toHaveBeenLastCalledWith(
      path,
      Buffer.from([0xef, 0xbb, 0xbf]).toString('base64'),
      'base64',
    );
  });

  test('a cancelled share resolves', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    });

    await expect(files.share(file, 'application/pdf')).resolves.toBeUndefined();
  });

  test('a failed print rejects', async () => {
    RNPrint.print.mockRejectedValue(new Error('No printer'));

    await expect(files.print(file)).rejects.toThrow('No printer');
  });

  test('erasing removes the documents directory', async () => {
    BlobUtil.fs.exists.mockResolvedValue(true);

    await files.eraseAll();

    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/documents');
  });
});

test('the PDF view gets a local file and trusts no certificate', () => {
  render(<PdfView file={file} onError={() => {}} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: `file://${file.path}` },
    trustAllCerts: false,
  });
});

test.each([
  ['date', '2027-01-01'],
  ['time', '02:30'],
])('the %s picker returns its own value unchanged', (mode, value) => {
  const onChange = jest.fn();
  render(
    <datePicker.View
      mode={mode}
      value={value}
      onChange={onChange}
      onDismiss={() => {}}
    />,
  );

  fireEvent(screen.root, 'valueChange', {}, screen.root.props.value);

  expect(onChange).toHaveBeenCalledWith(value);
});
