import { createElement } from 'react';
import { Platform, View } from 'react-native';

function requireDate(value) {
  if (!(value instanceof Date))
    throw new Error('A date or time must be specified as `value` prop.');
}

/** iOS's calendar. A test marks a day with `fireEvent(calendar, 'valueChange', event, date)`. */
export default function DateTimePicker(props) {
  requireDate(props.value);
  return createElement(View, { testID: 'calendar', ...props });
}

/** Android's dialog. A test answers through the callbacks given to the last call. */
export const DateTimePickerAndroid = {
  open: jest.fn(({ value }) => {
    if (Platform.OS !== 'android') throw new Error('DateTimePickerAndroid is only for Android');
    requireDate(value);
  }),
};
