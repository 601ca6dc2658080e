import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { formatFullDate, formatShortDate, toLocalDate } from '../localization/formatters';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Dates are local `YYYY-MM-DD`. */
interface DateFieldProps extends FieldProps {
  date: string | null;
  minDate?: string;
  maxDate?: string;
  onChange(date: string): void;
  /** Makes the date optional. */
  onClear?(): void;
}

export function DateField({
  date,
  minDate,
  maxDate,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const { DatePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, error } = fieldProps;

  function formatValue(): string {
    if (!date) return t('common.chooseDate');
    return date === toLocalDate() ? `${t('common.today')}, ${formatShortDate(date)}` : formatFullDate(date);
  }

  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}, ${formatValue()}`}
          style={[boxStyles.box, styles.fill, Boolean(error) && boxStyles.invalid]}
          onPress={() => setIsPickerOpen(true)}
        >
          <Text color={date ? 'text' : 'textSecondary'} style={styles.fill}>
            {formatValue()}
          </Text>
          <Icon icon={Calendar} size={18} />
        </Touchable>
        {date && onClear ? (
          <IconButton
            icon={X}
            size={18}
            color="textSecondary"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        ) : null}
      </View>
      {isPickerOpen && (
        <DatePicker
          title={label}
          date={date ?? toLocalDate()}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, fill: { flex: 1 } });
