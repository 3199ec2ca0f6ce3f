import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedDocument } from '../pickers';
import { DOCUMENT_MIME_TYPES, type DocumentKind } from '../sharing';

const ACCEPTED_MIME_TYPES: Record<DocumentKind, string[]> = {
  pdf: [DOCUMENT_MIME_TYPES.pdf],
  // Some Android document providers label a JSON file as plain text or as binary data.
  json: [DOCUMENT_MIME_TYPES.json, 'text/plain', 'application/octet-stream'],
};

export async function pickDocument(kind: DocumentKind): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({
    type: ACCEPTED_MIME_TYPES[kind],
    copyToCacheDirectory: true,
  });
  const asset = assets?.[0];
  if (!asset) return null;

  // `asset.size` is absent for some providers; the cached copy always has a size.
  const file = new File(asset.uri);
  return { uri: file.uri, name: asset.name, sizeBytes: file.size, readText: () => file.text() };
}
