import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'react-native-quick-crypto';

import type { Cipher } from '../types';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypted text is the base64 of nonce, authentication tag and ciphertext. */
export const cipher: Cipher = {
  generateKey: () => randomBytes(KEY_BYTES).toString('base64'),

  encrypt(key, text) {
    const nonce = randomBytes(NONCE_BYTES);
    const encryptor = createCipheriv(
      ALGORITHM,
      Buffer.from(key, 'base64'),
      nonce,
    );
    const parts = [
      encryptor.update(Buffer.from(text, 'utf8')),
      encryptor.final(),
    ];
    return Buffer.concat([nonce, encryptor.getAuthTag(), ...parts]).toString(
      'base64',
    );
  },

  decrypt(key, encrypted) {
    const bytes = Buffer.from(encrypted, 'base64');
    const copyBytes = (start: number, end?: number) =>
      Buffer.from(bytes.subarray(start, end));
    const decryptor = createDecipheriv(
      ALGORITHM,
      Buffer.from(key, 'base64'),
      copyBytes(0, NONCE_BYTES),
    );
    decryptor.setAuthTag(copyBytes(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
    const parts = [
      decryptor.update(copyBytes(NONCE_BYTES + TAG_BYTES)),
      decryptor.final(),
    ];
    return Buffer.concat(parts).toString('utf8');
  },

  hash: (key, text) => createHmac('sha256', key).update(text).digest('hex'),
};
