import type { ProcedureType } from '@primed/domain';
import { useState } from 'react';
import type { CaseFilter } from '../../../database/cases';
import { useProfile } from '../../../hooks/useProfile';
import { toLocalDate } from '../../../localization/formatters';
import { resolvePeriod, type Period, type PeriodSelection } from '../periods';

interface FilterSelection {
  period: PeriodSelection;
  procedureType: ProcedureType | null;
  /** Null while the search field is closed. */
  searchText: string | null;
}

export interface CaseFilterState {
  selection: FilterSelection;
  period: Period;
  filter: CaseFilter;
  updateSelection(changes: Partial<FilterSelection>): void;
  clearSelection(): void;
}

const EMPTY_SELECTION: FilterSelection = { period: 'allTime', procedureType: null, searchText: null };

export function useCaseFilter(): CaseFilterState {
  const { certificationGoal } = useProfile();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const period = resolvePeriod(selection.period, certificationGoal, toLocalDate());
  return {
    selection,
    period,
    filter: {
      ...period.range,
      procedureType: selection.procedureType,
      searchText: selection.searchText ?? '',
    },
    updateSelection: (changes) => setSelection((current) => ({ ...current, ...changes })),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
