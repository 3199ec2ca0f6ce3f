import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StackHeader } from '@/components/common/StackHeader';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { DownloadsRow } from '@/components/settings/DownloadsRow';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { SubscriptionCard } from '@/components/settings/SubscriptionCard';
import type { RootScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScreenScrollView>
        <SubscriptionCard />
        <AppearanceSection />
        <SectionTitle title="Your data" />
        <Card className="py-1">
          <DownloadsRow />
          <ListRow title="Back up or restore" onPress={() => navigation.navigate('Backup')} />
          <ListRow title="Blocked members" onPress={() => navigation.navigate('BlockedMembers')} />
        </Card>
        <SectionTitle title="Help" />
        <Card className="py-1">
          <ListRow title="Contact support" onPress={() => navigation.navigate('Support')} />
          <ListRow title="Terms of use" onPress={() => navigation.navigate('Terms')} />
          <ListRow title="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <ListRow title="About Woolwren" onPress={() => navigation.navigate('About')} />
        </Card>
        <SectionTitle title="Account" />
        <Card className="py-1">
          <SignOutRow />
          <ListRow
            title="Delete my data"
            isDestructive
            onPress={() => navigation.navigate('DeleteData')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
