export type DocumentKind = 'pdf' | 'json';

export const DOCUMENT_MIME_TYPES: Record<DocumentKind, string> = {
  pdf: 'application/pdf',
  json: 'application/json',
};

export interface SharedFile {
  /** Relative as in `Files`. */
  path: string;
  kind: DocumentKind;
  /** The name that the recipient sees, without an extension. Any text is accepted. */
  title: string;
}

/** The system share sheet. Closing it without choosing a target is not an error. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  /** Shares plain text or a URL. */
  shareText(text: string): Promise<void>;
}
