import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  Button,
  Modal,
  Platform,
  PlatformColor,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';

import type { DatePickerProps } from '../datePicker';

// `parseISO` and `lightFormat` both use the device's time zone, as the native pickers do.
function formatCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

function parseRange(props: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: props.minimumDate ? parseISO(props.minimumDate) : undefined,
    maximumDate: props.maximumDate ? parseISO(props.maximumDate) : undefined,
  };
}

/** The iOS picker displays an out-of-range value as the nearest bound without reporting it. */
function clampToRange({ value, minimumDate, maximumDate }: DatePickerProps): string {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}

/** Uses the imperative API, because the component resets the dialog when a callback changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => props.onSelect(formatCalendarDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(clampToRange(props)),
      ...parseRange(props),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseISO(clampToRange(props)));

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={props.onCancel}
    >
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={props.onCancel} />
        <ScrollView
          bounces={false}
          style={[styles.dialog, { backgroundColor: PlatformColor('tertiarySystemBackground') }]}
        >
          <View style={styles.toolbar}>
            <Button title="Cancel" onPress={props.onCancel} />
            <Text role="heading" style={[styles.title, { color: PlatformColor('label') }]}>
              {props.title}
            </Text>
            <Button title="Done" onPress={() => props.onSelect(formatCalendarDate(date))} />
          </View>
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            {...parseRange(props)}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: { flexGrow: 0, width: 320, borderRadius: 16 },
  toolbar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 8 },
  title: { flex: 1, textAlign: 'center', fontSize: 17, fontWeight: '600' },
});

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
