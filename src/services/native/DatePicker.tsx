import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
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

import { parseCalendarDate, toCalendarDate } from '@/domain/dates';

import type { DatePickerProps } from '../datePicker';

function parseRange(props: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: props.minimumDate ? parseCalendarDate(props.minimumDate) : undefined,
    maximumDate: props.maximumDate ? parseCalendarDate(props.maximumDate) : undefined,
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
  const selectDate = useEffectEvent((date: Date) => props.onSelect(toCalendarDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(clampToRange(props)),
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
  const [date, setDate] = useState(() => parseCalendarDate(clampToRange(props)));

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
            <Button title="Done" onPress={() => props.onSelect(toCalendarDate(date))} />
          </View>
          <DateTimePicker
            mode="date"
            display="inline"
            style={styles.calendar}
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
    padding: 8,
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 360, borderRadius: 16 },
  // The native view ignores a width: it takes the calendar's own, plus 10 points.
  calendar: { alignSelf: 'center' },
  toolbar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 8 },
  title: { flex: 1, textAlign: 'center', fontSize: 17, fontWeight: '600' },
});

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
