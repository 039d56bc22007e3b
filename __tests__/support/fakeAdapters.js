import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';
import { Text, TextInput } from 'react-native';

import { createFakeMediaAdapters } from './fakeMediaAdapters';

function createStore() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

const getCipherArguments = key => [
  'aes-256-ctr',
  Buffer.from(key, 'hex'),
  Buffer.alloc(16),
];

const cipher = {
  generateKey: () => randomBytes(32).toString('hex'),
  encrypt: (key, text) =>
    createCipheriv(...getCipherArguments(key)).update(text, 'utf8', 'hex'),
  decrypt: (key, text) =>
    createDecipheriv(...getCipherArguments(key)).update(text, 'hex', 'utf8'),
  hash: (key, text) => createHmac('sha256', key).update(text).digest('hex'),
};

function createNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** `shared` and `printed` collect `{ name, content }`, where `content` is a Buffer. */
export function createFakeFiles() {
  const contents = new Map();
  const shared = [];
  const printed = [];
  async function writeFile(name, content) {
    contents.set(name, Buffer.from(content));
    return { path: name, name };
  }
  return {
    contents,
    shared,
    printed,
    writeText: writeFile,
    writeBytes: writeFile,
    appendText: ({ name }, text) =>
      writeFile(name, Buffer.concat([contents.get(name), Buffer.from(text)])),
    share: async ({ name }, mime) =>
      shared.push({ name, mime, content: contents.get(name) }),
    print: async ({ name }) =>
      printed.push({ name, content: contents.get(name) }),
    eraseAll: async () => contents.clear(),
  };
}

export function createFakeAdapters() {
  return {
    ...createFakeMediaAdapters(),
    keystore: createStore(),
    storage: createStore(),
    cipher,
    network: createNetwork(),
    files: createFakeFiles(),
    datePicker: {
      presentation: 'dialog',
      View: ({ value, onChange }) => (
        <TextInput
          aria-label="Date picker"
          value={value}
          onChangeText={onChange}
        />
      ),
    },
    PdfView: ({ file }) => <Text>{`PDF: ${file.name}`}</Text>,
    device: {
      name: 'Test phone',
      getNow: () => new Date(),
      getLanguages: () => ['en'],
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      hideSplash() {},
    },
  };
}
