import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { DOCUMENT_MIME_TYPES, type Sharing } from '../sharing';
import { deleteIfPresent, resolveFile, SHARED_DIRECTORY_NAME } from './files';

/** At up to 4 bytes per character, this stays below the 255-byte limit on file names. */
const MAX_NAME_LENGTH = 60;

function sanitizeFileName(title: string): string {
  const name = title.replace(/[\s/\\:*?"<>|#%[\]^{}`]+/g, ' ').replace(/^[ .]+/, '');
  return Array.from(name).slice(0, MAX_NAME_LENGTH).join('').trim() || 'Woolwren';
}

export const sharing: Sharing = {
  async shareFile({ path, kind, title }) {
    // The recipient sees the file's name, so a renamed copy is shared. An Android recipient may
    // read it after the sheet has closed, so it stays until the next share.
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    deleteIfPresent(directory);
    directory.create();
    const copy = new File(directory, `${sanitizeFileName(title)}.${kind}`);
    await resolveFile(path).copy(copy);
    await shareAsync(copy.uri, { mimeType: DOCUMENT_MIME_TYPES[kind], dialogTitle: title });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
