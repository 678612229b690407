import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { THEME_COLORS } from '@Constants/Theme';
import { TIME_FORMAT } from '@Utils/clockTimes';
import { DATE_FORMAT } from '@Utils/dates';

import type { PickerProps, PickerService } from './PickerService';

// No time zone changed its clocks on this date, so every clock time exists on it.
const TIME_REFERENCE_DATE = '2024-01-10';

function buildValueProps({
  mode,
  value,
  onChange,
}: PickerProps): Pick<AndroidNativeProps, 'mode' | 'value' | 'onValueChange'> {
  const isDate = mode === 'date';
  return {
    mode,
    value: moment(isDate ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`).toDate(),
    onValueChange: (_event, date) =>
      onChange(moment(date).format(isDate ? DATE_FORMAT : TIME_FORMAT)),
  };
}

function IosPicker(props: PickerProps): React.ReactNode {
  return (
    <DateTimePicker
      {...buildValueProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={props.themeName}
      accentColor={THEME_COLORS[props.themeName].accentText}
    />
  );
}

// The component API reopens the dialog whenever a callback prop changes, resetting its selection.
function AndroidPicker(props: PickerProps): React.ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildValueProps(props),
      is24Hour: props.uses24HourClock,
      firstDayOfWeek: props.firstWeekday as AndroidNativeProps['firstDayOfWeek'],
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const nativePickerService: PickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
