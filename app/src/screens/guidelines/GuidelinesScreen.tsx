import {
  GUIDELINE_SOCIETIES,
  GUIDELINE_TOPICS,
  searchGuidelines,
  type GuidelineSearchResult,
  type GuidelineSociety,
  type GuidelineTopic,
} from '@primed/domain';
import Library from 'lucide-react-native/icons/library';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { EmptyState, NoResults } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/SectionHeader';
import { SPACING } from '../../constants/layout';
import { formatCount, joinDetails } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';
import { FilterChip } from './FilterChip';
import { GuidelineRow } from './GuidelineRow';
import { SummaryNotice } from './SummaryNotice';

export function GuidelinesScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState<GuidelineTopic | null>(null);
  const [society, setSociety] = useState<GuidelineSociety | null>(null);
  const results = searchGuidelines(query, { topic, society });

  function clearFilters(): void {
    setTopic(null);
    setSociety(null);
  }

  return (
    <Screen>
      <ScreenHeader title={t('guidelines.title')} />
      <View style={styles.controls}>
        <SearchField label={t('guidelines.search')} value={query} onChangeText={setQuery} />
        <ChipRow>
          <FilterChip
            title={t('guidelines.filters.topic')}
            options={[
              { value: null, label: t('guidelines.filters.allTopics') },
              ...GUIDELINE_TOPICS.map((value) => ({ value, label: t(`guidelines.topics.${value}`) })),
            ]}
            value={topic}
            onChange={setTopic}
          />
          <FilterChip
            title={t('guidelines.filters.society')}
            options={[
              { value: null, label: t('guidelines.filters.allSocieties') },
              ...GUIDELINE_SOCIETIES.map((value) => ({ value, label: value })),
            ]}
            value={society}
            onChange={setSociety}
          />
        </ChipRow>
      </View>
      {/* The key resets the scroll position when the results change. */}
      <ScreenScrollView key={results.map((result) => result.guideline.id).join()}>
        {results.length > 0 ? (
          <ResultSections results={results} query={query} />
        ) : (
          <EmptyResults query={query} onClearFilters={topic || society ? clearFilters : undefined} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function ResultSections({ results, query }: { results: GuidelineSearchResult[]; query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sections = [
    { title: t('guidelines.sections.summarized'), rows: results.filter(hasKeyPoints) },
    { title: t('guidelines.sections.linkOnly'), rows: results.filter((result) => !hasKeyPoints(result)) },
  ].filter((section) => section.rows.length > 0);

  function openGuideline({ guideline, matchingKeyPoints }: GuidelineSearchResult): void {
    const passage = matchingKeyPoints.map((keyPoint) => keyPoint.text).join('\n\n');
    navigation.navigate('Guideline', { guidelineId: guideline.id, query, passage });
  }

  return (
    <>
      <SummaryNotice />
      {sections.map(({ title, rows }) => (
        <Section key={title} title={joinDetails([title, formatCount(rows.length)])}>
          <RowGroup>
            {rows.map((result) => (
              <GuidelineRow
                key={result.guideline.id}
                result={result}
                query={query}
                onPress={() => openGuideline(result)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

function EmptyResults({ query, onClearFilters }: { query: string; onClearFilters?(): void }): ReactNode {
  const { t } = useTranslation();
  const clearButton = onClearFilters && (
    <Button variant="tonal" label={t('guidelines.filters.clear')} onPress={onClearFilters} />
  );
  if (query.trim() !== '') return <NoResults>{clearButton}</NoResults>;
  return (
    <EmptyState
      icon={Library}
      title={t('guidelines.noFilterResults.title')}
      hint={t('guidelines.noFilterResults.hint')}
    >
      {clearButton}
    </EmptyState>
  );
}

function hasKeyPoints({ guideline }: GuidelineSearchResult): boolean {
  return guideline.keyPoints.length > 0;
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
