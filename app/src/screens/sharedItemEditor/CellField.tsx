import { useState, type ReactNode } from 'react';
import { DateField } from '../../components/DateField';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { toLocalDate } from '../../localization/formatters';
import { formatScheduleDate, parseScheduleDate } from '../../services/sharedItems/scheduleDates';
import { escapeCell, hasMarkdownSyntax, unescapeCell } from '../../services/sharedItems/tableCells';

interface CellFieldProps extends Pick<TextFieldProps, 'label' | 'ref' | 'autoFocus' | 'onSubmitEditing'> {
  cell: string;
  isInDateColumn: boolean;
  onChange(cell: string): void;
}

export function CellField({
  label,
  cell,
  isInDateColumn,
  onChange,
  ...inputProps
}: CellFieldProps): ReactNode {
  const date = parseScheduleDate(cell, toLocalDate());
  // Both are decided once, so that typing never swaps the control. A formatted cell is edited as Markdown.
  const [isDate] = useState(date !== null || (isInDateColumn && cell === ''));
  const [isFormatted] = useState(hasMarkdownSyntax(cell));

  if (isDate) {
    return (
      <DateField
        label={label}
        date={date}
        onChange={(pickedDate) => onChange(formatScheduleDate(pickedDate))}
        onClear={() => onChange('')}
      />
    );
  }
  return (
    <TextField
      {...inputProps}
      label={label}
      enterKeyHint="next"
      submitBehavior="submit"
      value={isFormatted ? cell : unescapeCell(cell)}
      onChangeText={(text) => onChange(isFormatted ? text : escapeCell(text))}
    />
  );
}
