import ServerIcon from 'lucide-react-native/icons/server';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StackHeader } from '@/components/common/StackHeader';
import { ExplanationRow } from '@/components/settings/ExplanationRow';
import { Mosaic } from '@/components/signIn/Mosaic';
import { INDEPENDENCE_NOTICE } from '@/constants/notices';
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
        <Card className="gap-4">
          <ExplanationRow
            icon={SmartphoneIcon}
            title="On this phone"
            text="Your favorites, counters, drafts and PDFs, and a copy of your Ravelry data for offline use."
          />
          <ExplanationRow
            icon={ServerIcon}
            title="On our server"
            text="Your Ravelry data passes through it. It keeps photos you upload until you delete them, your replies and queue entries for 30 days, and reports and support messages for 90 days."
          />
          <ExplanationRow
            icon={ShieldCheckIcon}
            title="Private by design"
            text="We never see your password or sell your data. Crash reports hold none of your notes or posts."
          />
        </Card>
        <AppText variant="caption" className="text-center">
          Version {appVersion}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
