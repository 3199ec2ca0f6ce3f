import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ServicesContext, type Services } from '@/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <Text>Woolwren</Text>
    </ServicesContext>
  );
}
