const ADDRESS_PATTERN = /^(https?:\/\/)?([a-z0-9.-]+(?::\d+)?)(\/[\w./-]*)?$/i;

/** Returns `text` as a base URL without a trailing slash, or null. The scheme defaults to HTTPS. */
export function parseServerAddress(text: string): string | null {
  const [, scheme = 'https://', host, path = ''] =
    ADDRESS_PATTERN.exec(text.trim()) ?? [];
  return host
    ? `${scheme}${host}`.toLowerCase() + path.replace(/\/+$/, '')
    : null;
}
