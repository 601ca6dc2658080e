import { useBridgeState, type EditorBridge } from '@10play/tentap-editor';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FormatToggle, type FormatToggleProps } from '../../../components/FormatToggle';
import { IconButton } from '../../../components/IconButton';
import { useBottomInset } from '../../../components/Screen';
import { SPACING } from '../../../constants/layout';
import { createStyles } from '../../../constants/theme';
import { showLinkActions } from './linkActions';

type HeadingLevel = Parameters<EditorBridge['toggleHeading']>[0];

const DEFAULT_HEADING_LEVEL = 2;

export function EditorToolbar({ editor }: { editor: EditorBridge }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'notes.toolbar' });
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.xs;
  const state = useBridgeState(editor);
  const headingLevel = state.headingLevel as HeadingLevel | undefined;
  const { toggleBold, toggleItalic, toggleBulletList, toggleOrderedList, toggleTaskList } = editor;
  const toggleHeading = (): void => editor.toggleHeading(headingLevel ?? DEFAULT_HEADING_LEVEL);
  const toggles: FormatToggleProps[] = [
    { icon: Bold, label: t('bold'), isActive: state.isBoldActive, onPress: toggleBold },
    { icon: Italic, label: t('italic'), isActive: state.isItalicActive, onPress: toggleItalic },
    { icon: Heading, label: t('heading'), isActive: headingLevel !== undefined, onPress: toggleHeading },
    { icon: List, label: t('bulletList'), isActive: state.isBulletListActive, onPress: toggleBulletList },
    {
      icon: ListOrdered,
      label: t('orderedList'),
      isActive: state.isOrderedListActive,
      onPress: toggleOrderedList,
    },
    { icon: ListChecks, label: t('taskList'), isActive: state.isTaskListActive, onPress: toggleTaskList },
    { icon: Link, label: t('link'), isActive: state.isLinkActive, onPress: () => showLinkActions(editor) },
  ];

  return (
    <View role="toolbar" aria-label={t('label')} style={[styles.toolbar, { paddingBottom }]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.formats}
      >
        {toggles.map((toggle) => (
          <FormatToggle key={toggle.label} {...toggle} />
        ))}
      </ScrollView>
      {state.canRedo && (
        <IconButton icon={Redo2} size={20} color="textSecondary" label={t('redo')} onPress={editor.redo} />
      )}
      <IconButton
        icon={Undo2}
        size={20}
        color="textSecondary"
        label={t('undo')}
        isDisabled={!state.canUndo}
        onPress={editor.undo}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // On a narrow phone this gap cuts the last visible icon, which shows that the row scrolls.
  formats: { flexGrow: 1, gap: 3, justifyContent: 'space-around' },
}));
