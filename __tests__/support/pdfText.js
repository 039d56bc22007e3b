import { execFileSync } from 'node:child_process';

import { PYTHON_PATH } from '../../dev/scripts/serverPaths';

const EXTRACT_TEXT = `
import io, sys, pypdf
for page in pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages:
    print(page.extract_text())
`;

/** Returns the text of a PDF on one line, read with the server's test dependency pypdf. */
export function extractPdfText(content) {
  return execFileSync(PYTHON_PATH, ['-X', 'utf8', '-c', EXTRACT_TEXT], {
    input: content,
    encoding: 'utf8',
  }).replace(/\s+/g, ' ');
}
