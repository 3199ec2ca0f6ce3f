export type AuthSessionResult = { outcome: 'returned'; url: string } | { outcome: 'cancelled' };

/** The in-app browser. */
export interface Browser {
  /** The URI to which the server redirects at the end of a consent flow. */
  authReturnUri: string;
  /** Shows the consent page until it redirects to `authReturnUri` or the member closes it. */
  openAuthSession(consentUrl: string): Promise<AuthSessionResult>;
  /** `url` must use http or https. */
  openUrl(url: string): Promise<void>;
}
