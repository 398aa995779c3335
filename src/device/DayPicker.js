import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { dayOf, noonOf } from '../utils/days';

/** iOS draws its own date button. Android opens a dialog from the one that `renderButton` draws. */
export function DayPicker({ day, label, onPick, renderButton }) {
  const options = { mode: 'date', value: noonOf(day), onValueChange: (_, date) => onPick(dayOf(date)) };
  if (Platform.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(options));
  return <DateTimePicker {...options} display="compact" themeVariant="dark" accessibilityLabel={label} />;
}
