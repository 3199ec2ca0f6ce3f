import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Text, TextInput } from 'react-native';

import { useApi } from '@/api/accountScope';
import { getData } from '@/api/client';
import { useSessionManager } from '@/api/sessionContext';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { DataDetail } from '@/components/data/DataDetail';
import { DataList } from '@/components/data/DataList';
import { MainTabHeader } from '@/components/navigation/MainTabHeader';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useLiveUpdates } from '@/hooks/common/useLiveUpdates';

function ListScreen() {
  const api = useApi();
  const { signOut } = useSessionManager();
  const query = useInfiniteQuery({
    queryKey: ['rows'],
    queryFn: ({ pageParam }) =>
      getData(api.GET('/rows', { params: { query: { page: pageParam } } })),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextPage,
  });
  useLiveUpdates('row', () => query.refetch());
  return (
    <Screen
      header={
        <MainTabHeader title="Rows" actions={<Button label="Sign out" onPress={signOut} />} />
      }
    >
      <DataList
        query={query}
        items={query.data?.pages.flatMap((page) => page.rows)}
        getKey={(row) => row}
        renderItem={(row) => <Text>{row}</Text>}
        emptyState={<Text>No rows</Text>}
      />
    </Screen>
  );
}

function DetailScreen() {
  const api = useApi();
  const query = useQuery({ queryKey: ['detail'], queryFn: () => getData(api.GET('/detail')) });
  return (
    <DataDetail query={query} screenTitle="Detail">
      {({ name }) => <Text>{name}</Text>}
    </DataDetail>
  );
}

function FormScreen() {
  const api = useApi();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const guard = useDiscardGuard(text !== '');
  const { submit } = useApiMutation({
    mutationFn: (body, idempotencyKey) =>
      api.POST('/notes', { body, headers: { 'Idempotency-Key': idempotencyKey } }),
    onSuccess: (_result, { shouldClose }) => {
      if (!shouldClose) return setText('');
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  return (
    <Screen header={<StackHeader title="Form" />}>
      <TextInput aria-label="Note" value={text} onChangeText={setText} />
      <Button label="Save" onPress={() => submit({ text })} />
      <Button label="Save and close" onPress={() => submit({ text, shouldClose: true })} />
      <ConfirmDialog {...guard.dialogProps} />
    </Screen>
  );
}

/** Minimal screens on the shared mechanisms, to test those apart from any product area. */
export const sampleArea = {
  tab: { name: 'Patterns', component: ListScreen },
  screens: { Detail: { component: DetailScreen }, Form: { component: FormScreen } },
};
