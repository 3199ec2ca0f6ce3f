import { useEffect, type ComponentType, type ReactElement } from 'react';

import type { NativeServices } from '.';
import type { Services } from '../services';

/**
 * Android keeps the JavaScript runtime after it has destroyed the activity, and mounts the root
 * again for the next one. That activity's link emits no URL event, so every mount has to read it.
 */
export function createRootComponent(
  App: ComponentType<{ services: Services }>,
  services: NativeServices,
): ComponentType {
  return function Root(): ReactElement {
    useEffect(() => {
      void services.incomingLinks.readLaunchUrl();
    }, []);

    return <App services={services} />;
  };
}
