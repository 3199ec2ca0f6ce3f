import type { ComponentType } from 'react';

export interface AdProvider {
  /** In points. `AdBanner` has this height before and after an ad loads, so no layout shifts. */
  bannerHeight: number;
  AdBanner: ComponentType;
}
