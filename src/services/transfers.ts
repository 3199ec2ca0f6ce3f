export interface TransferProgress {
  transferredBytes: number;
  /** Null if the length is unknown. */
  totalBytes: number | null;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The destination of a download or the source of an upload, relative as in `Files`. */
  path: string;
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

export interface UploadRequest extends TransferRequest {
  /** The name of the multipart field that holds the file. */
  fieldName: string;
  mimeType: string;
}

export interface TransferResponse {
  status: number;
  /** The parsed JSON body, or null if the body is not JSON. */
  body: unknown;
}

export type DownloadResult =
  | { outcome: 'saved'; sizeBytes: number }
  | ({ outcome: 'httpError' } & TransferResponse)
  | { outcome: 'cancelled' | 'networkError' | 'truncated' | 'notPdf' | 'storageFull' };

export type UploadResult =
  | ({ outcome: 'responded' } & TransferResponse)
  | { outcome: 'cancelled' | 'networkError' | 'fileMissing' };

/** HTTP transfers that stream from and to disk. Every expected failure is an outcome. */
export interface Transfers {
  /** Sends a GET. `path` is created or replaced only if the outcome is "saved". */
  downloadPdf(request: TransferRequest): Promise<DownloadResult>;
  /** Sends a multipart POST. The outcome is "responded" for any HTTP status. */
  uploadFile(request: UploadRequest): Promise<UploadResult>;
}
