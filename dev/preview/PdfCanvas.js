import { useEffect, useRef } from 'react';

import { readBlob } from './files';

const RENDER_SCALE = 2;
const style = { flex: 1, overflow: 'auto', padding: 16 };

async function renderPages(file) {
  const data = await readBlob(file, 'application/pdf').arrayBuffer();
  // The preview page loads PDF.js as the global `pdfjsLib`.
  const pdf = await window.pdfjsLib.getDocument({
    data,
    isEvalSupported: false,
  }).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    canvas.style.cssText =
      'width: 100%; box-shadow: 0 1px 4px rgba(0, 0, 0, 0.2)';
    await page.render({ canvasContext: canvas.getContext('2d'), viewport })
      .promise;
    canvases.push(canvas);
  }
  return canvases;
}

export function PdfCanvas({ file, onError }) {
  const container = useRef(null);
  useEffect(() => {
    renderPages(file).then(
      canvases => container.current?.replaceChildren(...canvases),
      onError,
    );
  }, [file, onError]);
  return <div ref={container} style={style} />;
}
