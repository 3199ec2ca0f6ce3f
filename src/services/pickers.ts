import type { LocalImage } from './imageEditor';
import type { DocumentKind } from './sharing';

export interface PickedDocument {
  /** A temporary file; keep it with `Files.importFile`. */
  uri: string;
  name: string;
  sizeBytes: number;
  /** Reads the whole file as UTF-8; check `sizeBytes` first. */
  readText(): Promise<string>;
}

/** The system pickers, which need no permission. Each resolves to null if it is cancelled. */
export interface Pickers {
  pickDocument(kind: DocumentKind): Promise<PickedDocument | null>;
  pickImage(): Promise<LocalImage | null>;
}
