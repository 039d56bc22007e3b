import BlobUtil from 'react-native-blob-util';
import RNPrint from 'react-native-print';
import { fromByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';

import type { Files, LocalFile } from '../types';

const { fs } = BlobUtil;
// react-native-share's file provider exposes the cache directory only.
const DIRECTORY = `${fs.dirs.CacheDir}/documents`;

async function writeFile(
  name: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<LocalFile> {
  // The name becomes part of a file:// URL, so it keeps only characters that need no escaping.
  const safeName = name.replace(/[^\w.-]+/g, '-');
  const path = `${DIRECTORY}/${safeName}`;
  // writeFile creates missing parent directories on both platforms.
  await fs.writeFile(path, content, encoding);
  return { path, name: safeName };
}

export const files: Files = {
  writeText: (name, text) => writeFile(name, text, 'utf8'),
  writeBytes: (name, bytes) => writeFile(name, fromByteArray(bytes), 'base64'),
  async appendText(file, text) {
    await fs.appendFile(file.path, text, 'utf8');
  },
  async share(file, mime) {
    await Share.open({
      url: `file://${file.path}`,
      type: mime,
      failOnCancel: false,
    });
  },
  async print(file) {
    await RNPrint.print({ filePath: file.path, jobName: file.name });
  },
  async eraseAll() {
    if (await fs.exists(DIRECTORY)) {
      await fs.unlink(DIRECTORY);
    }
  },
};
