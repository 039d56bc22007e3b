import type { FlashListRef } from '@shopify/flash-list';

const EDGE_HEIGHT = 72;
const MAX_SCROLL_STEP = 18;

export type Point = { x: number; y: number };
export type Cell = {
  index: number;
  bounds: { left: number; top: number; width: number };
};

/** Returns the visible cell under `point`. Both are relative to the list's frame. */
export function findCell<Item>(
  list: FlashListRef<Item>,
  frameWidth: number,
  point: Point,
): Cell | null {
  const offsetX = (frameWidth - list.getChildContainerDimensions().width) / 2;
  const offsetY =
    list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const { startIndex, endIndex } = list.computeVisibleIndices();
  for (let index = Math.max(startIndex, 0); index <= endIndex; index += 1) {
    const layout = list.getLayout(index);
    if (layout) {
      const left = layout.x + offsetX;
      const top = layout.y + offsetY;
      const isUnderPoint =
        point.x >= left &&
        point.x < left + layout.width &&
        point.y >= top &&
        point.y < top + layout.height;
      if (isUnderPoint) {
        return { index, bounds: { left, top, width: layout.width } };
      }
    }
  }
  return null;
}

/** Returns the scroll distance for one frame, once the pointer has moved towards an edge. */
export function getScrollStep(
  startY: number,
  y: number,
  frameHeight: number,
): number {
  const topDepth = Math.min(startY, EDGE_HEIGHT) - y;
  const bottomDepth = y - Math.max(startY, frameHeight - EDGE_HEIGHT);
  const depth = Math.max(bottomDepth, 0) - Math.max(topDepth, 0);
  return MAX_SCROLL_STEP * Math.max(-1, Math.min(1, depth / EDGE_HEIGHT));
}
