import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import ServerIcon from 'lucide-react-native/icons/server';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { useAccount } from '@/api/accountScope';
import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StackHeader } from '@/components/common/StackHeader';
import { DeleteDataButton } from '@/components/settings/DeleteDataButton';
import { ExplanationRow } from '@/components/settings/ExplanationRow';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import type { RootScreenProps } from '@/navigation/types';

/** The page to which Ravelry's privacy policy directs a member for account deletion. */
function getProfileEditorUrl(username: string): string {
  return `https://www.ravelry.com/people/${encodeURIComponent(username)}/edit`;
}

export function DeleteDataScreen({ navigation }: RootScreenProps<'DeleteData'>): ReactElement {
  const { username } = useAccount();
  const openLink = useOpenLink();
  return (
    <Screen
      header={<StackHeader title="Delete my data" />}
      footer={
        <BottomActionBar>
          <DeleteDataButton />
        </BottomActionBar>
      }
    >
      <ScreenScrollView>
        <SectionTitle title="What is erased" />
        <Card className="gap-4 pb-1">
          <ExplanationRow
            icon={SmartphoneIcon}
            title="On this phone"
            text="Your favorites, bundles, counters, drafts, blocked members, downloaded PDFs and photos that haven’t uploaded."
          />
          <ExplanationRow
            icon={ServerIcon}
            title="On our server"
            text="Its copies of your photos, replies, queue entries, reports and support messages. To erase what was emailed to our team, contact support."
          />
          <ListRow
            title="Back up first"
            onPress={() => navigation.navigate('Backup')}
            className="border-t border-border"
          />
        </Card>
        <SectionTitle title="What stays" />
        <Card className="gap-4 pb-1">
          <ExplanationRow
            icon={SparklesIcon}
            title="An ad-free subscription"
            text="It renews until you cancel it in your app store account."
          />
          <ExplanationRow
            icon={UserRoundIcon}
            title="Your Ravelry account"
            text="Your projects, photos, stash and posts stay on Ravelry."
          />
          <ListRow
            role="link"
            title="Delete my Ravelry account"
            subtitle="Opens Edit profile on Ravelry. Choose “delete Ravelry account” at the bottom."
            trailing={<Icon icon={ExternalLinkIcon} size={20} />}
            onPress={() => openLink(getProfileEditorUrl(username))}
            className="border-t border-border"
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
