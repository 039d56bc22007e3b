// A browser has no keystore to keep a key in, so the preview stores its cache unencrypted.
export const plainCipher = {
  generateKey: () => 'preview',
  encrypt: (key, text) => text,
  decrypt: (key, text) => text,
  hash: (key, text) => text,
};
