import { useImperativeHandle, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdfView';

const FIT_TO_WIDTH = 0;
const MAX_SCALE = 5;

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });

export function PdfView({
  uri,
  initialPageNumber,
  onLoad,
  onPageChange,
  onError,
  onPress,
  onLinkPress,
  ref,
}: PdfViewProps): ReactElement {
  // On Android, `setPage` does not redraw and every change of a native prop reloads the document.
  // `page` therefore never follows scrolling, and a jump remounts the view.
  const [jump, setJump] = useState({ id: 0, pageNumber: initialPageNumber });

  useImperativeHandle(ref, () => ({
    goToPage: (pageNumber) => setJump((previous) => ({ id: previous.id + 1, pageNumber })),
  }));

  return (
    <Pdf
      key={jump.id}
      source={{ uri }}
      page={jump.pageNumber}
      fitPolicy={FIT_TO_WIDTH}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      style={styles.pdf}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={onError}
      onPageSingleTap={() => onPress?.()}
      onPressLink={onLinkPress}
    />
  );
}
