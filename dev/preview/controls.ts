// The browser state through which a flow or a developer controls the stand-ins.

/** A query parameter: the link that launched the app. */
export const LAUNCH_LINK_PARAMETER = 'link';

/** A `CustomEvent` on `window` whose `detail` is a link or shared text for the running app. */
export const INCOMING_LINK_EVENT = 'preview:link';

/** A cookie that holds a `StoreState`. Clearing localStorage, as a reinstall does, keeps it. */
export const STORE_STATE_COOKIE = 'preview-store';

/** A localStorage key: "denied" refuses the camera permission. */
export const CAMERA_PERMISSION_KEY = 'preview:camera';

/** A localStorage key: "full" makes downloads fail as on a full disk. */
export const DISK_STATE_KEY = 'preview:disk';

/** A localStorage key: the system text size that the app is told, where "2" is 200%. */
export const FONT_SCALE_KEY = 'preview:font-scale';
