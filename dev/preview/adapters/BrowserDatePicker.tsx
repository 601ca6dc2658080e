import { Button } from '@primed/app/src/components/Button';
import { Sheet } from '@primed/app/src/components/Sheet';
import { RADIUS, SPACING } from '@primed/app/src/constants/layout';
import { useTheme } from '@primed/app/src/constants/theme';
import { FONTS } from '@primed/app/src/constants/typography';
import type { DatePickerProps } from '@primed/app/src/device/deviceAdapters';
import { useRef, type ReactNode } from 'react';

export function BrowserDatePicker({
  title,
  date,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const { colors, dark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (!inputRef.current?.reportValidity()) return;
    onChange(inputRef.current.value);
    onClose();
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Calendar"
        required
        defaultValue={date}
        min={minDate}
        max={maxDate}
        style={{
          padding: SPACING.lg,
          border: 0,
          borderRadius: RADIUS.input,
          background: colors.surfaceVariant,
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
          font: `17px ${FONTS.regular}`,
        }}
      />
      <Button label="Done" onPress={confirmDate} />
    </Sheet>
  );
}
