import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import type { IncomingLinks } from '../incomingLinks';
import { createLinkQueue } from '../linkQueue';

/** expo-sharing opens the app with this URL after it has stored the shared payloads. */
const SHARE_URL = 'woolwren://expo-sharing';

export interface NativeIncomingLinks extends IncomingLinks {
  /** Queues the URL that opened the app. Call it once per mount of the root component. */
  readLaunchUrl(): Promise<void>;
}

export function createIncomingLinks(authReturnUri: string): NativeIncomingLinks {
  const queue = createLinkQueue();

  function receiveSharedPayloads(): void {
    // Some apps share a title and a URL as separate payloads.
    const values = getSharedPayloads().map((payload) => payload.value);
    clearSharedPayloads();
    if (values.length > 0) queue.push(values.join('\n'));
  }

  function receiveUrl(url: string | null): void {
    // Android also emits the auth redirect as an ordinary URL event.
    if (url === null || url.startsWith(authReturnUri)) return;
    if (url.startsWith(SHARE_URL)) {
      receiveSharedPayloads();
    } else {
      queue.push(url);
    }
  }

  Linking.addEventListener('url', (event) => receiveUrl(event.url));

  return {
    subscribe: queue.subscribe,
    readLaunchUrl: async () => receiveUrl(await Linking.getInitialURL()),
  };
}
