import { findGuideline, listCitedSources, type MessageData } from '@primed/domain';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/screenParams';
import { formatIssuer } from '../guidelines/formatIssuer';
import { ReferenceRow } from './ReferenceRow';
import { formatEvidenceNotice } from './sourceLabels';
import { SourceRow } from './SourceRow';

interface AnswerReferencesProps {
  message: MessageData;
  onSelectCitation(displayNumber: number): void;
}

/** What follows the text of an ended answer: its sources, a notice on missing evidence, and further reading. */
export function AnswerReferences({ message, onSelectCitation }: AnswerReferencesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const citedSources = listCitedSources(message.text, message.sources);
  const notice = formatEvidenceNotice(message);
  const furtherReading = message.furtherReadingIds.flatMap((id) => findGuideline(id) ?? []);
  return (
    <View style={styles.container}>
      {citedSources.length === 0 && notice ? <Banner icon={Info} tone="neutral" message={notice} /> : null}
      {citedSources.length > 0 && (
        <ReferenceGroup title={t('sources.title')}>
          {citedSources.map((source, index) => (
            <SourceRow
              key={source.citationIndex}
              source={source}
              displayNumber={index + 1}
              answeredAt={message.createdAt}
              onPress={() => onSelectCitation(index + 1)}
            />
          ))}
          {notice ? <Banner icon={TriangleAlert} message={notice} style={styles.warning} /> : null}
        </ReferenceGroup>
      )}
      {furtherReading.length > 0 && (
        <ReferenceGroup title={t('sources.furtherReading')}>
          {furtherReading.map((guideline) => (
            <ReferenceRow
              key={guideline.id}
              title={guideline.shortTitle}
              details={formatIssuer(guideline)}
              onPress={() => navigation.navigate('Guideline', { guidelineId: guideline.id })}
            />
          ))}
        </ReferenceGroup>
      )}
    </View>
  );
}

function ReferenceGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().group}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    gap: SPACING.md,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  group: { gap: 6 },
  warning: { paddingHorizontal: 11 },
}));
