import { MAX_CREDENTIAL_LENGTH, MAX_DISPLAY_NAME_LENGTH } from '@primed/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { PAPER_SIZES } from '../../services/report/reportStyles';
import type { ReportFormValues } from './reportForm';

export function ReportFields({ control }: { control: Control<ReportFormValues> }): ReactNode {
  const { t } = useTranslation();
  const displayName = useController({ control, name: 'displayName' });
  const credential = useController({ control, name: 'credential' });
  const paperSize = useController({ control, name: 'paperSize' });
  return (
    <Card>
      <TextField
        ref={displayName.field.ref}
        label={t('report.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={displayName.field.value}
        error={displayName.fieldState.error && t('report.nameRequired')}
        onChangeText={displayName.field.onChange}
      />
      <TextField
        ref={credential.field.ref}
        label={t('report.credential')}
        placeholder={t('report.credentialPlaceholder')}
        hint={t('report.profileHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CREDENTIAL_LENGTH}
        value={credential.field.value ?? ''}
        error={credential.fieldState.error && t('logbook.issues.text_unstorable')}
        onChangeText={credential.field.onChange}
      />
      <Field label={t('report.paperSize')}>
        <SegmentedControl
          label={t('report.paperSize')}
          options={PAPER_SIZES.map((value) => ({ value, label: t(`report.paperSizes.${value}`) }))}
          value={paperSize.field.value}
          onChange={paperSize.field.onChange}
        />
      </Field>
    </Card>
  );
}
