import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { Text } from 'react-native';

import { ListCell } from './ListCell';

const NEVER_RESOLVED = new Promise(() => {});

/** Keeps a transition from committing after the list before it has rendered. */
function TransitionBlocker() {
  return use(NEVER_RESOLVED);
}

function ShrinkingList({ onLoad }) {
  const [isShrunk, setIsShrunk] = useState(false);
  return (
    <Suspense>
      <Text onPress={() => startTransition(() => setIsShrunk(true))}>Shrink</Text>
      <FlashList
        data={isShrunk ? ['first'] : ['first', 'second']}
        renderItem={({ item }) => <Text>{item}</Text>}
        onLoad={onLoad}
        CellRendererComponent={ListCell}
      />
      {isShrunk && <TransitionBlocker />}
    </Suspense>
  );
}

it('ignores the layout of a row that an uncommitted render has removed', async () => {
  const onLoad = jest.fn();
  render(<ShrinkingList onLoad={onLoad} />);
  await waitFor(() => expect(onLoad).toHaveBeenCalled());
  await act(async () => fireEvent.press(screen.getByText('Shrink')));
  const layoutEvent = { nativeEvent: { layout: { x: 0, y: 100, width: 390, height: 100 } } };

  const reportLayout = () => fireEvent(screen.getByText('second'), 'layout', layoutEvent);

  expect(reportLayout).not.toThrow();
});
