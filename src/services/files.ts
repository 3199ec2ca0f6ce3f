/**
 * Files in the app's documents directory. Every `path` is relative to it ("pdfs/7/12.pdf"),
 * because its absolute location changes when iOS updates the app. Writes create missing parent
 * directories and replace an existing file.
 */
export interface Files {
  /** The size in bytes, or null if `path` is not a file. */
  getSize(path: string): number | null;
  exists(path: string): boolean;
  /** A URI for an image or PDF view. It is valid until the app exits, so never persist it. */
  getUri(path: string): string;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Copies a temporary file from a picker, the camera or the image editor to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing if the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory is absent. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes the copies that sharing, the pickers, the camera and the image editor leave. */
  deleteTemporaryFiles(): Promise<void>;
}
