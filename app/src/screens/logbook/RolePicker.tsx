import { CASE_ROLES, type CaseRole } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';

interface RolePickerProps {
  value: CaseRole | null;
  onChange(role: CaseRole): void;
}

export function RolePicker(props: RolePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('logbook.fields.role')}
      options={CASE_ROLES.map((role) => ({ value: role, label: t(`logbook.roles.${role}`) }))}
      {...props}
    />
  );
}
