import { findGuideline, type AnswerSource, type SharedItem } from '@primed/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../navigation/screenParams';
import { SummaryNotice } from '../guidelines/SummaryNotice';
import { Passage } from './Passage';
import { formatSourceDetails } from './sourceLabels';
import { useTeamSource } from './useTeamSource';

interface SourceSheetProps {
  source: AnswerSource;
  question: string;
  answeredAt: string;
  isVisible: boolean;
  onClose(): void;
}

export function SourceSheet(props: SourceSheetProps): ReactNode {
  return props.source.kind === 'guideline' ? <GuidelineSheet {...props} /> : <TeamItemSheet {...props} />;
}

function GuidelineSheet({ source, question, isVisible, onClose }: SourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openGuideline(): void {
    onClose();
    navigation.navigate('Guideline', { guidelineId: source.id, query: question, passage: source.passage });
  }

  const action = findGuideline(source.id) ? (
    <Button icon={BookOpen} label={t('sources.openGuideline')} onPress={openGuideline} />
  ) : (
    <Banner icon={Info} message={t('guidelines.missing.hint')} />
  );
  return (
    <Sheet
      isVisible={isVisible}
      overline={t('sources.kinds.guideline')}
      title={source.title}
      subtitle={formatSourceDetails(source)}
      onClose={onClose}
    >
      <SummaryNotice />
      <Passage text={source.passage} question={question} action={action} />
    </Sheet>
  );
}

function TeamItemSheet({ source, question, answeredAt, isVisible, onClose }: SourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { details, item, status } = useTeamSource(source, answeredAt);
  const { title, pageNumber } = source;
  const kind = item?.kind === 'protocol' || item?.kind === 'knowledge' ? item.kind : 'teamItem';

  function openItem(): void {
    onClose();
    navigation.navigate('SharedItem', { itemId: source.id });
  }

  function openPage(fileUrl: string): void {
    onClose();
    navigation.navigate('FileViewer', { fileUrl, mimeType: 'application/pdf', title, pageNumber });
  }

  function renderAction({ fileUrl, version }: SharedItem): ReactNode {
    // Another version may have another file, in which the cited page says something else.
    if (status !== 'current') {
      return <Button icon={FileText} label={t('sources.openVersion', { version })} onPress={openItem} />;
    }
    if (fileUrl && pageNumber) {
      const label = t('sources.openPage', { pageNumber });
      return <Button icon={FileText} label={label} onPress={() => openPage(fileUrl)} />;
    }
    const label = t(kind === 'protocol' ? 'sources.openProtocol' : 'sources.openItem');
    return <Button icon={FileText} label={label} onPress={openItem} />;
  }

  return (
    <Sheet
      isVisible={isVisible}
      overline={t(`sources.kinds.${kind}`)}
      title={title}
      subtitle={details}
      onClose={onClose}
    >
      {status && status !== 'current' && (
        <Banner
          icon={TriangleAlert}
          message={t(`sources.statusNotices.${status}`, { citedVersion: String(source.version) })}
        />
      )}
      <Passage
        text={source.passage}
        question={question}
        isMarkdown={pageNumber === undefined}
        action={item && renderAction(item)}
      />
    </Sheet>
  );
}
