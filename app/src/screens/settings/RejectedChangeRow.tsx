import type { RecordData } from '@primed/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import type { RejectedItemEdit } from '../../database/itemEdits';
import type { RejectedChange } from '../../database/pendingRecords';
import { useOpenChat } from '../../hooks/useOpenChat';
import { formatFullDate, joinDetails } from '../../localization/formatters';
import { openTab, useAppNavigation } from '../../navigation/screenParams';

const RECORD_ICONS = {
  case: ClipboardList,
  folder: Folder,
  note: FileText,
  chat: MessageCircle,
  message: MessageCircle,
};

export function RejectedRecordRow({
  change: { id, type, data, code },
}: {
  change: RejectedChange;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openChat } = useOpenChat();

  function openRecord(recordData: RecordData): void {
    if (type === 'case') navigation.navigate('CaseForm', { caseId: id });
    else if (type === 'chat') openChat(id);
    else if ('chatId' in recordData) openChat(recordData.chatId, id);
    else if ('kind' in recordData && recordData.kind === 'note')
      navigation.navigate('NoteEditor', { noteId: id });
    else openTab(navigation, 'Notes');
  }

  return (
    <ListRow
      icon={RECORD_ICONS[type]}
      title={joinDetails([t(`settings.sync.recordTypes.${type}`), data && getRecordName(data)])}
      subtitle={t(`errors.${code}`)}
      subtitleLineCount={3}
      onPress={data ? () => openRecord(data) : undefined}
    />
  );
}

export function RejectedItemEditRow({ edit }: { edit: RejectedItemEdit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Users}
      title={joinDetails([t(`team.kinds.${edit.kind}.singular`), edit.title])}
      subtitle={t(`errors.${edit.code}`)}
      subtitleLineCount={3}
      onPress={() => navigation.navigate('SharedItem', { itemId: edit.itemId })}
    />
  );
}

function getRecordName(data: RecordData): string {
  if ('date' in data) return formatFullDate(data.date);
  if ('name' in data) return data.name;
  return 'title' in data ? data.title : data.text;
}
