/** URLs that open the app, and text or URLs sent to it from the system share sheet. */
export interface IncomingLinks {
  /**
   * Calls `listener` once per incoming item, starting with the one that launched the app. The text
   * is unvalidated. Auth redirects are not reported. Returns a function that unsubscribes.
   */
  subscribe(listener: (text: string) => void): () => void;
}
