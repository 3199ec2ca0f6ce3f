export const INDEPENDENCE_NOTICE = 'Woolwren is independent of Ravelry and is not endorsed by it.';

/** Ravelry's API licence requires a prominent statement of how members' data is used. */
export const DATA_USE_NOTICE =
  'Your Ravelry data passes through our server and is saved on this phone. We keep copies of the photos, replies and messages you send, never see your password, and never sell your data.';
