import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { showActionSheet } from '../../store/overlayStore';

interface FilterChipProps<Value> {
  title: string;
  /** The option whose value is null turns the filter off. */
  options: { value: Value | null; label: string }[];
  value: Value | null;
  onChange(value: Value | null): void;
}

export function FilterChip<Value>({ title, options, value, onChange }: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const label = options.find((option) => option.value === value)?.label ?? title;
  const actions = options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <Chip
      label={label}
      accessibilityLabel={t('guidelines.filters.label', { filter: title, value: label })}
      isSelected={value !== null}
      hasMenu
      onPress={() => showActionSheet({ title, actions })}
    />
  );
}
