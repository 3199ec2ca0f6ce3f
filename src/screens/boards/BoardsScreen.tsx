import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { type ReactElement, useCallback } from 'react';

import { boardKeys, useBoards } from '@/api/boards';
import { BoardRow } from '@/components/boards/BoardRow';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { DataList } from '@/components/data/DataList';
import { MainTabHeader } from '@/components/navigation/MainTabHeader';
import type { Board } from '@/domain/boards/topics';
import { useOpenLink } from '@/hooks/links/useOpenLink';

const GROUPS_URL = 'https://www.ravelry.com/groups';

function getBoardId(board: Board): number {
  return board.id;
}

export function BoardsScreen(): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openLink = useOpenLink();
  const query = useBoards();

  const openBoard = useCallback(
    ({ id, name }: Board) => navigation.navigate('Board', { boardId: id, name }),
    [navigation],
  );
  const renderBoard = useCallback(
    (board: Board) => <BoardRow board={board} onPress={openBoard} />,
    [openBoard],
  );

  function refreshBoards(): Promise<unknown> {
    void queryClient.invalidateQueries({ queryKey: boardKeys.activities });
    return query.refetch();
  }

  return (
    <Screen header={<MainTabHeader title="Boards" />}>
      <DataList
        query={query}
        items={query.data?.boards}
        getKey={getBoardId}
        renderItem={renderBoard}
        skeleton="text"
        onRefresh={refreshBoards}
        emptyState={
          <EmptyState
            icon={MessagesSquareIcon}
            title="No boards yet"
            message="Join a group on Ravelry and its board will appear here."
            action={{ label: 'Find groups on Ravelry', onPress: () => openLink(GROUPS_URL) }}
          />
        }
      />
    </Screen>
  );
}
