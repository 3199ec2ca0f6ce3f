import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '@/services/camera';
import type { DatePickerProps } from '@/services/datePicker';
import type { LocalImage } from '@/services/imageEditor';
import type { PdfViewProps } from '@/services/pdfView';

// Drive these with fireEvent, as in `fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 3)`.

export const TEST_PHOTO: LocalImage = { uri: 'file:///cache/photo.jpg', width: 4000, height: 3000 };

export function TestPdfView({ ref, ...props }: PdfViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ goToPage: props.onPageChange }));
  return <View testID="pdf-view" {...props} />;
}

export function TestCameraView({ ref, onReady }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: async () => TEST_PHOTO }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return <View testID="camera-view" />;
}

export function TestDatePicker(props: DatePickerProps): ReactElement {
  return <View testID="date-picker" {...props} />;
}
