export interface FailedCall {
  method: string;
  /** The route template, such as "/topics/{topicId}/posts". */
  route: string;
  /** Null if no response arrived. */
  status: number | null;
  /** The API error code. */
  code: string;
}

/** Unhandled errors are reported without a call. No method throws or waits for the network. */
export interface CrashReporter {
  /** For errors that the app catches but does not expect, such as in an error boundary. */
  reportError(error: unknown): void;
  reportFailedCall(call: FailedCall): void;
}
