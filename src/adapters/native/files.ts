import BlobUtil from 'react-native-blob-util';
import RNPrint from 'react-native-print';
import { fromByteArray } from 'react-native-quick-base64';
import { Buffer } from 'react-native-quick-crypto';
import Share from 'react-native-share';

import type { Files, LocalFile } from '../types';

const { fs } = BlobUtil;
// react-native-share's file provider exposes the cache directory only.
const DIRECTORY = `${fs.dirs.CacheDir}/documents`;

async function writeBytes(name: string, bytes: Uint8Array): Promise<LocalFile> {
  // The name becomes part of a file:// URL, so it keeps only characters that need no escaping.
  const safeName = name.replace(/[^\w.-]+/g, '-');
  const path = `${DIRECTORY}/${safeName}`;
  // writeFile creates missing parent directories on both platforms.
  await fs.writeFile(path, fromByteArray(bytes), 'base64');
  return { path, name: safeName };
}

/** Moves the file at `sourcePath` to the directory that `eraseAll` removes. Returns its new path. */
export async function moveToDocuments(
  sourcePath: string,
  name: string,
): Promise<string> {
  if (!(await fs.exists(DIRECTORY))) {
    await fs.mkdir(DIRECTORY);
  }
  const path = `${DIRECTORY}/${name}`;
  await fs.mv(sourcePath, path);
  return path;
}

export const files: Files = {
  // iOS drops a leading byte order mark from a string that it passes to a native module.
  writeText: (name, text) => writeBytes(name, Buffer.from(text, 'utf8')),
  writeBytes,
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
