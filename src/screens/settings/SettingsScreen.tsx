import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StackHeader } from '@/components/common/StackHeader';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { SignOutRow } from '@/components/settings/SignOutRow';
import type { RootScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScreenScrollView>
        <AppearanceSection />
        <SectionTitle title="Account" />
        <Card className="py-1">
          <ListRow title="About Woolwren" onPress={() => navigation.navigate('About')} />
          <SignOutRow />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
