import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ExpoSecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { files } from './files';
import { pickDocument } from './pickDocument';
import { createSecureStore } from './secureStore';
import { sharing } from './sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

beforeEach(() => jest.clearAllMocks());

describe('files', () => {
  test('writes below the documents directory, creating parent directories', async () => {
    await files.writeText('backups/7/latest.json', 'å 🧶');

    expect(await new File(Paths.document, 'backups/7/latest.json').text()).toBe('å 🧶');
  });

  test('reports the size in bytes', async () => {
    await files.writeText('size.txt', '🧶');

    expect(files.getSize('size.txt')).toBe(4);
  });

  test('reports no size for a missing file', () => {
    expect(files.getSize('missing.txt')).toBeNull();
  });

  test('replaces an existing file on import', async () => {
    await files.writeText('photos/1.jpg', 'old');

    await files.importFile(writeCacheFile('new.jpg', 'new').uri, 'photos/1.jpg');

    expect(await files.readText('photos/1.jpg')).toBe('new');
  });

  test('deletes a directory with its contents', async () => {
    await files.writeText('pdfs/7/a/1.pdf', 'content');

    await files.deleteDirectory('pdfs/7');

    expect(files.exists('pdfs/7/a/1.pdf')).toBe(false);
  });

  test('accepts the deletion of a missing file', async () => {
    await expect(files.deleteFile('missing.txt')).resolves.toBeUndefined();
  });

  test.each(['', '.', '/pdfs', 'pdfs/../..', 'file:///pdfs'])(
    'refuses the path %j',
    async (path) => {
      await expect(files.deleteDirectory(path)).rejects.toThrow('must be relative');
    },
  );
});

describe('secure store', () => {
  test('returns what it stored', async () => {
    const store = createSecureStore();

    await store.setItem('session', 'token');

    expect(await store.getItem('session')).toBe('token');
  });

  test('keeps items readable while the screen is locked and out of backups', async () => {
    await createSecureStore().setItem('session', 'token');

    expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
      keychainAccessible: 'after-first-unlock-this-device-only',
    });
  });

  test('discards an item that a previous installation left in the keychain', async () => {
    await ExpoSecureStore.setItemAsync('leftover', 'token');

    const actual = await createSecureStore().getItem('leftover');

    expect(actual).toBeNull();
    expect(await ExpoSecureStore.getItemAsync('leftover')).toBeNull();
  });
});

describe('sharing', () => {
  test.each([
    ['Harbor Socks', 'Harbor Socks.pdf'],
    ['../Hat / Cowl: #2?', 'Hat Cowl 2.pdf'],
    ['///', 'Woolwren.pdf'],
    ['🧶'.repeat(200), `${'🧶'.repeat(60)}.pdf`],
  ])('names a shared file after its title (case %#)', async (title, expected) => {
    await files.writeText('pdfs/12.pdf', 'content');

    await sharing.shareFile({ path: 'pdfs/12.pdf', kind: 'pdf', title });

    expect(new File(shareAsync.mock.calls[0][0]).name).toBe(expected);
  });

  test('keeps only the latest shared copy', async () => {
    await files.writeText('pdfs/12.pdf', 'content');

    await sharing.shareFile({ path: 'pdfs/12.pdf', kind: 'pdf', title: 'First' });
    await sharing.shareFile({ path: 'pdfs/12.pdf', kind: 'pdf', title: 'Second' });

    expect(new Directory(Paths.cache, 'shared').list()).toHaveLength(1);
  });

  test('leaves no copy after deleteTemporaryFiles', async () => {
    await files.writeText('backup.json', '{}');
    await sharing.shareFile({ path: 'backup.json', kind: 'json', title: 'Backup' });

    await files.deleteTemporaryFiles();

    expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(false);
  });

  test('shares a URL as the message, the only field that Android sends', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareText('https://example.test/hat');

    expect(Share.share).toHaveBeenCalledWith({ message: 'https://example.test/hat' });
  });
});

describe('document picker', () => {
  test('measures a document whose provider reports no size', async () => {
    const { uri } = writeCacheFile('picked.json', '{"a":1}');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.json' }] });

    expect(await pickDocument('json')).toMatchObject({ name: 'backup.json', sizeBytes: 7 });
  });

  test('resolves to null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDocument('pdf')).toBeNull();
  });
});
