import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StackHeader } from '@/components/common/StackHeader';
import { Mosaic } from '@/components/signIn/Mosaic';
import { DATA_USE_NOTICE, INDEPENDENCE_NOTICE } from '@/constants/notices';
import { useServices } from '@/services';

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen header={<StackHeader title="About Woolwren" />}>
      <ScreenScrollView>
        <Mosaic rowCount={1} />
        <SectionTitle title="Independence" />
        <Card>
          <AppText>{INDEPENDENCE_NOTICE}</AppText>
        </Card>
        <SectionTitle title="Your data" />
        <Card>
          <AppText>{DATA_USE_NOTICE}</AppText>
        </Card>
        <AppText variant="caption" className="text-center">
          Version {appVersion}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
