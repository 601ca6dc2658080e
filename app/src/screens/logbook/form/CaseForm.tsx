import type { CaseFields } from '@primed/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormLayout } from '../../../components/FormLayout';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../constants/typography';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { formatFullDate } from '../../../localization/formatters';
import { useAppNavigation } from '../../../navigation/screenParams';
import { createFormResolver } from '../../../services/formResolver';
import { showActionSheet } from '../../../store/overlayStore';
import { formatCaseTitle } from '../caseText';
import { useCaseActions } from '../useCaseActions';
import type { CaseFormSource } from './caseFormSource';
import { createCaseFormSchema, type CaseFormValues } from './caseFormValues';
import { CertificationFields } from './CertificationFields';
import { DetailFields } from './DetailFields';
import { NumberFields } from './NumberFields';
import { RequiredFields } from './RequiredFields';
import { useDelayedValidation } from './useDelayedValidation';
import { useSaveCase } from './useSaveCase';

export function CaseForm({ title, source }: { title: string; source: CaseFormSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { initialValues, recentCases, editedCase, duplicatedCase } = source;
  const isRejected = editedCase?.syncStatus === 'rejected';
  const [schema] = useState(() => createCaseFormSchema(isRejected ? undefined : editedCase?.data.date));
  const form = useForm<CaseFormValues, unknown, CaseFields>({
    defaultValues: initialValues,
    resolver: createFormResolver(schema),
    reValidateMode: 'onSubmit',
  });
  useDelayedValidation(form);
  const { errors, isDirty } = form.formState;
  const closeForm = useDiscardConfirmation(isDirty);
  const { saveCase, isSaving } = useSaveCase(editedCase, closeForm);
  const listActions = useCaseActions({
    onDuplicate: (duplicatedCaseId) => navigation.replace('CaseForm', { duplicatedCaseId }),
    onDeleted: closeForm,
  });
  const [invalidFieldName] = Object.keys(errors) as (keyof CaseFormValues)[];
  // Writing an unchanged case would overwrite a newer edit from another device.
  const isSaveNeeded = !editedCase || isDirty || isRejected;

  const footer = (
    <>
      {invalidFieldName && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('logbook.form.checkField', { field: t(`logbook.fields.${invalidFieldName}`) })}
        </Text>
      )}
      <Button
        label={t('logbook.form.save')}
        isDisabled={invalidFieldName !== undefined}
        isLoading={isSaving}
        onPress={isSaveNeeded ? form.handleSubmit(saveCase) : closeForm}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScreenHeader title={title} backIcon="close">
        {editedCase && (
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() =>
              showActionSheet({ title: formatCaseTitle(editedCase.data), actions: listActions(editedCase) })
            }
          />
        )}
      </ScreenHeader>
      <FormLayout footer={footer}>
        {isRejected && <Banner icon={CloudAlert} tone="error" message={t('logbook.form.rejected')} />}
        {duplicatedCase && (
          <Banner
            icon={Copy}
            tone="accent"
            message={t('logbook.form.duplicated', { date: formatFullDate(duplicatedCase.data.date) })}
          />
        )}
        <RequiredFields />
        <NumberFields />
        <DetailFields recentCases={recentCases} />
        <CertificationFields />
      </FormLayout>
    </FormProvider>
  );
}
