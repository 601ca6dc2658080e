import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { ScreenProps } from '../../../navigation/screenParams';
import { CaseForm } from './CaseForm';
import { readCaseFormSource } from './caseFormSource';

export function CaseFormScreen({ navigation, route }: ScreenProps<'CaseForm'>): ReactNode {
  const { t } = useTranslation();
  const title = t(route.params?.caseId ? 'logbook.form.editTitle' : 'logbook.form.newTitle');
  const sourceQuery = useLocalQuery({
    key: ['logbook', 'form', route.key, route.params],
    // Read once: a sync must not replace or close the form while the user types.
    tables: [],
    read: (reader) => readCaseFormSource(reader, route.params),
  });

  if (sourceQuery.data) {
    return (
      <Screen>
        <CaseForm title={title} source={sourceQuery.data} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={title} backIcon="close" />
      <QueryView query={sourceQuery}>
        {() => (
          <EmptyState
            icon={ClipboardX}
            title={t('logbook.form.missing.title')}
            hint={t('logbook.form.missing.hint')}
          >
            <Button variant="tonal" label={t('common.back')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
