import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useForm } from 'react-hook-form';

import { Button } from './Button';
import { Chip } from './Chip';
import { ConfirmDialog } from './ConfirmDialog';
import { FactGrid } from './FactGrid';
import { FormTextField } from './FormTextField';
import { MarkdownView } from './markdown/MarkdownView';
import { OptionMenu } from './OptionMenu';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { SearchField } from './SearchField';
import { showToast } from './showToast';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';
import { ToastHost } from './ToastHost';

const photos = [{ url: 'https://example.com/1.jpg' }, { url: 'https://example.com/2.jpg' }];

// Transitions otherwise finish outside `act`, at a time that depends on the machine's speed.
jest.useFakeTimers();

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('controls', () => {
  test('a loading button ignores presses', async () => {
    const onPress = jest.fn();
    render(<Button label="Save" isLoading onPress={onPress} />);
    await pressButton('Save');
    expect(onPress).not.toHaveBeenCalled();
  });

  test('a selected chip is a checked checkbox', () => {
    render(<Chip label="DK" isSelected onPress={jest.fn()} />);
    expect(screen.getByRole('checkbox', { name: 'DK' })).toBeChecked();
  });

  test('a switch row reports the opposite value', async () => {
    const onValueChange = jest.fn();
    render(<SwitchRow title="Higher contrast" value={false} onValueChange={onValueChange} />);
    await userEvent.press(screen.getByRole('switch', { name: 'Higher contrast' }));
    expect(onValueChange).toHaveBeenCalledWith(true);
  });

  test('a fact without a value is omitted', () => {
    render(<FactGrid facts={[{ label: 'Gauge', value: null }]} />);
    expect(screen.queryByText('Gauge')).toBeNull();
  });
});

describe('fields', () => {
  test('the search field clears', async () => {
    const onChangeText = jest.fn();
    render(<SearchField label="Search" value="hat" onChangeText={onChangeText} />);
    await pressButton('Clear search');
    expect(onChangeText).toHaveBeenCalledWith('');
  });

  test('an emoji counts as one character', () => {
    render(<TextField label="Name" value="Hat 🧶" maxCharacterCount={100} />);
    expect(screen.getByText('5 / 100')).toBeOnTheScreen();
  });

  test('a form field shows its validation error', async () => {
    const resolver = () => ({ values: {}, errors: { name: { message: 'Enter a name.' } } });
    function NameForm() {
      const { control } = useForm({ resolver, mode: 'onChange' });
      return <FormTextField control={control} name="name" label="Name" />;
    }
    render(<NameForm />);
    await userEvent.type(screen.getByLabelText('Name'), ' ');
    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('overlays', () => {
  test('a dialog confirms', async () => {
    const onConfirm = jest.fn();
    render(
      <ConfirmDialog
        isVisible
        title="Delete?"
        confirmLabel="Delete"
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />,
    );
    await pressButton('Delete');
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  test('a menu reports the selected value', async () => {
    const onSelect = jest.fn();
    render(
      <OptionMenu
        isVisible
        title="Sort by"
        options={[{ value: 'date', label: 'Newest' }]}
        selectedValue="name"
        onSelect={onSelect}
        onClose={jest.fn()}
      />,
    );
    await userEvent.press(screen.getByRole('radio', { name: 'Newest' }));
    expect(onSelect).toHaveBeenCalledWith('date');
  });

  test('a toast runs its action', async () => {
    const onPress = jest.fn();
    render(<ToastHost />);
    act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));
    await pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('photos', () => {
  test('a failed photo falls back to its preview', () => {
    render(<Photo uri={photos[0].url} previewUri={photos[1].url} />);
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: photos[1].url });
  });

  test('the viewer pages without a gesture', async () => {
    render(<PhotoViewer photos={photos} onClose={jest.fn()} />);
    await pressButton('Next photo');
    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('paging resets the zoom', async () => {
    render(<PhotoViewer photos={photos} onClose={jest.fn()} />);
    await pressButton('Zoom in');
    await pressButton('Next photo');
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });
});

describe('MarkdownView', () => {
  test('a link reports its absolute URL', async () => {
    const onLinkPress = jest.fn();
    render(
      <MarkdownView source="See [Harbor](/patterns/library/harbor)" onLinkPress={onLinkPress} />,
    );
    await userEvent.press(screen.getByRole('link', { name: 'Harbor' }));
    expect(onLinkPress).toHaveBeenCalledWith('https://www.ravelry.com/patterns/library/harbor');
  });

  test('an image reports its absolute URL', async () => {
    const onImagePress = jest.fn();
    render(
      <MarkdownView source="![Sock](/1.jpg)" onLinkPress={jest.fn()} onImagePress={onImagePress} />,
    );
    await pressButton('Sock');
    expect(onImagePress).toHaveBeenCalledWith('https://www.ravelry.com/1.jpg');
  });
});
