import UserCheckIcon from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { showToast } from '@/components/common/showToast';
import { StackHeader } from '@/components/common/StackHeader';
import { DataList } from '@/components/data/DataList';
import { blockMember, unblockMember, useBlockedMemberStore } from '@/storage/blockedMemberStore';

function unblockWithUndo(username: string): void {
  unblockMember(username);
  showToast({
    message: `Unblocked ${username}`,
    action: { label: 'Undo', onPress: () => blockMember(username) },
  });
}

function renderMember(username: string): ReactElement {
  return (
    <Card className="flex-row flex-wrap items-center gap-3 p-3">
      <Avatar name={username} size={40} />
      <AppText variant="bodyStrong" numberOfLines={2} className="max-w-full grow">
        {username}
      </AppText>
      <Button
        label="Unblock"
        aria-label={`Unblock ${username}`}
        variant="secondary"
        size="small"
        onPress={() => unblockWithUndo(username)}
      />
    </Card>
  );
}

export function BlockedMembersScreen(): ReactElement {
  const usernames = useBlockedMemberStore((state) => state.usernames);
  return (
    <Screen header={<StackHeader title="Blocked members" />}>
      <DataList
        items={usernames}
        getKey={String}
        renderItem={renderMember}
        footer={
          <AppText variant="caption" className="px-1">
            Their posts are collapsed on this phone. They aren’t told, and nothing changes on
            Ravelry.
          </AppText>
        }
        emptyState={
          <EmptyState
            icon={UserCheckIcon}
            title="No one is blocked"
            message="To collapse a member’s posts, open the menu on one of them and choose Block."
          />
        }
      />
    </Screen>
  );
}
