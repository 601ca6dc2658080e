import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../constants/theme';
import { toLocalDate } from '../../localization/formatters';
import type { DatePickerProps } from '../deviceAdapters';

interface DateRange {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getDateRange(props),
      mode: 'date',
      onValueChange(_event, value) {
        props.onChange(toLocalDate(value));
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [date, setDate] = useState(props.date);

  function confirmDate(): void {
    props.onChange(date);
    props.onClose();
  }

  return (
    <Sheet isVisible title={props.title} onClose={props.onClose}>
      <DateTimePicker
        {...getDateRange({ ...props, date })}
        mode="date"
        display="inline"
        accentColor={colors.accent}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.calendar}
        onValueChange={(_event, value) => setDate(toLocalDate(value))}
      />
      <Button label={t('common.done')} onPress={confirmDate} />
    </Sheet>
  );
}

/** dayjs parses `YYYY-MM-DD` in the local time zone, whereas `new Date` would parse it as UTC. */
function getDateRange({ date, minDate, maxDate }: DatePickerProps): DateRange {
  return {
    value: dayjs(date).toDate(),
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
