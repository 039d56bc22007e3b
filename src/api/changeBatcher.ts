const MIN_WINDOW_MS = 200;
const MAX_WINDOW_MS = 5000;
const WINDOW_GROWTH = 3;

/**
 * Collects changed resources and flushes them together. The window grows while changes keep
 * arriving, so a single change shows at once and a burst causes only a few refetches.
 */
export function createChangeBatcher(flush: (resources: string[]) => void) {
  const resources = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startWindow(duration: number) {
    timer = setTimeout(() => {
      timer = undefined;
      if (resources.size > 0) {
        flush([...resources]);
        resources.clear();
        startWindow(Math.min(duration * WINDOW_GROWTH, MAX_WINDOW_MS));
      }
    }, duration);
  }

  return {
    add(resource: string) {
      resources.add(resource);
      if (timer === undefined) {
        startWindow(MIN_WINDOW_MS);
      }
    },
    cancel: () => clearTimeout(timer),
  };
}
