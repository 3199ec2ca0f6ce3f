/** PDF readers accept a header within the first, and a trailer within the last, 1024 bytes. */
export const PDF_MARKER_WINDOW_BYTES = 1024;

export function hasPdfHeader(leadingBytes: Uint8Array): boolean {
  return String.fromCharCode(...leadingBytes).includes('%PDF-');
}

export function hasPdfTrailer(trailingBytes: Uint8Array): boolean {
  return String.fromCharCode(...trailingBytes).includes('%%EOF');
}

/** Returns null for a body that is not JSON, such as a proxy's error page. */
export function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
