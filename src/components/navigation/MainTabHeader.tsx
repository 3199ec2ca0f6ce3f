import { useNavigation } from '@react-navigation/native';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { TabHeader } from '@/components/common/TabHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';

/** The header of every tab: a TabHeader with the Settings button and the Offline banner. */
export function MainTabHeader({
  actions,
  ...headerProps
}: ComponentProps<typeof TabHeader>): ReactElement {
  const navigation = useNavigation();
  return (
    <TabHeader
      banner={<ConnectionBanner />}
      actions={
        <>
          {actions}
          <IconButton
            icon={SettingsIcon}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      {...headerProps}
    />
  );
}
