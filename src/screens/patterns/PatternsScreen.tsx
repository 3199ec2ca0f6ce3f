import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { MainTabHeader } from '@/components/navigation/MainTabHeader';

export function PatternsScreen(): ReactElement {
  return <Screen header={<MainTabHeader title="Patterns" />} />;
}
