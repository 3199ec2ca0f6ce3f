import type { IncomingLinks } from './incomingLinks';

export interface LinkQueue extends IncomingLinks {
  push(text: string): void;
}

/** Holds incoming links while nothing is subscribed, so that none is lost during startup. */
export function createLinkQueue(): LinkQueue {
  const pendingTexts: string[] = [];
  const listeners = new Set<(text: string) => void>();

  function flush(): void {
    if (listeners.size === 0) return;
    for (const text of pendingTexts.splice(0)) {
      listeners.forEach((listener) => listener(text));
    }
  }

  return {
    push(text) {
      pendingTexts.push(text);
      flush();
    },
    subscribe(listener) {
      listeners.add(listener);
      flush();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
