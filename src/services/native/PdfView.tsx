import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdfView';

const FIT_POLICIES = { width: 0, page: 2 } as const;
const MAX_SCALE = 5;

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });

/**
 * The native view is mounted again for every jump or resize, and its props never change in between:
 * Android reloads the document on a prop change, and iOS returns to its first `page` on a resize.
 */
export function PdfView({
  uri,
  initialPageNumber,
  fit,
  onLoad,
  onPageChange,
  onError,
  onLinkPress,
  ref,
}: PdfViewProps): ReactElement {
  const [mount, setMount] = useState({ id: 0, pageNumber: initialPageNumber, width: 0, height: 0 });
  const visiblePageNumber = useRef(initialPageNumber);
  const { id, pageNumber, width, height } = mount;

  function remount(changes: Partial<typeof mount>): void {
    setMount((previous) => ({ ...previous, ...changes, id: previous.id + 1 }));
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === width && layout.height === height) return;
    remount({ pageNumber: visiblePageNumber.current, width: layout.width, height: layout.height });
  }

  function handlePageChange(newPageNumber: number): void {
    visiblePageNumber.current = newPageNumber;
    onPageChange(newPageNumber);
  }

  useImperativeHandle(ref, () => ({
    goToPage(newPageNumber) {
      visiblePageNumber.current = newPageNumber;
      remount({ pageNumber: newPageNumber });
    },
  }));

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {width > 0 && height > 0 && (
        <Pdf
          key={id}
          source={{ uri }}
          page={pageNumber}
          fitPolicy={FIT_POLICIES[fit]}
          maxScale={MAX_SCALE}
          // The library sets no default, which iOS reads as false.
          enableDoubleTapZoom
          trustAllCerts={false}
          style={{ width, height, backgroundColor: 'transparent' }}
          renderActivityIndicator={() => <ActivityIndicator />}
          onLoadComplete={(pageCount) => onLoad(pageCount)}
          onPageChanged={handlePageChange}
          onError={onError}
          onPressLink={onLinkPress}
        />
      )}
    </View>
  );
}
