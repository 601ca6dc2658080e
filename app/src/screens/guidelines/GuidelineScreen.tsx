import { findGuideline, type Guideline } from '@primed/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { openWebPage } from '../../components/markdown/openWebPage';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import type { ScreenProps } from '../../navigation/screenParams';
import { useIsOnline } from '../../store/connectivityStore';
import { formatIssuer } from './formatIssuer';
import { KeyPointSection } from './KeyPointSection';
import { SummaryNotice } from './SummaryNotice';

export function GuidelineScreen({ route }: ScreenProps<'Guideline'>): ReactNode {
  const { t } = useTranslation();
  const { guidelineId, query = '', passage = '' } = route.params;
  const guideline = findGuideline(guidelineId);
  return (
    <Screen>
      <ScreenHeader title={t('guidelines.detailTitle')} />
      {guideline ? (
        <>
          <ScreenScrollView>
            <GuidelineHeading guideline={guideline} />
            <KeyPoints guideline={guideline} query={query} passage={passage} />
            <Section title={t('guidelines.fullTitle')}>
              <Card style={styles.citation}>
                <Text selectable>{guideline.title}</Text>
                <Text selectable variant="caption" color="textSecondary">
                  {guideline.url}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t('guidelines.editionNotice')}
                </Text>
              </Card>
            </Section>
          </ScreenScrollView>
          <OriginalLink url={guideline.url} />
        </>
      ) : (
        <EmptyState
          icon={BookOpen}
          title={t('guidelines.missing.title')}
          hint={t('guidelines.missing.hint')}
        />
      )}
    </Screen>
  );
}

function GuidelineHeading({ guideline }: { guideline: Guideline }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {guideline.shortTitle}
      </Text>
      <Text color="textSecondary">{formatIssuer(guideline)}</Text>
      <View style={styles.topics}>
        {guideline.topics.map((topic) => (
          <Badge key={topic} label={t(`guidelines.topics.${topic}`)} tone="accent" />
        ))}
      </View>
    </View>
  );
}

interface KeyPointsProps {
  guideline: Guideline;
  query: string;
  passage: string;
}

function KeyPoints({ guideline: { keyPoints }, query, passage }: KeyPointsProps): ReactNode {
  const { t } = useTranslation();
  if (keyPoints.length === 0)
    return <Banner icon={Info} tone="neutral" message={t('guidelines.noKeyPoints')} />;

  const matchingKeyPoints = keyPoints.filter((keyPoint) => passage.includes(keyPoint.text));
  const otherKeyPoints = keyPoints.filter((keyPoint) => !matchingKeyPoints.includes(keyPoint));
  const otherTitle =
    matchingKeyPoints.length > 0
      ? t('guidelines.otherKeyPoints')
      : t('guidelines.keyPointCount', { count: keyPoints.length });
  return (
    <>
      <SummaryNotice />
      <KeyPointSection
        title={t('guidelines.matchCount', { count: matchingKeyPoints.length })}
        keyPoints={matchingKeyPoints}
        query={query}
      />
      <KeyPointSection title={otherTitle} keyPoints={otherKeyPoints} query="" />
    </>
  );
}

function OriginalLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      {isOnline ? (
        <Button
          variant="tonal"
          icon={ExternalLink}
          label={t('guidelines.openOriginal')}
          onPress={() => openWebPage(url)}
        />
      ) : (
        <Banner icon={WifiOff} tone="neutral" message={t('guidelines.originalOffline')} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: SPACING.xs },
  citation: { gap: SPACING.sm, padding: 14 },
});
