import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ComponentProps, ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormatToggle } from '../../components/FormatToggle';
import { IconButton } from '../../components/IconButton';
import { SIZE, SPACING } from '../../constants/layout';
import { hasInlineFormat, insertLink, toggleInlineFormat } from '../../services/sharedItems/inlineFormats';
import type { ItemForm } from '../../services/sharedItems/itemForm';
import { hasLineFormat, toggleLineFormat } from '../../services/sharedItems/lineFormats';
import { promptText } from '../../store/overlayStore';
import type { MarkdownFieldName, TextFormatting } from './useTextFormatting';

const INLINE_FORMATS = ['bold', 'italic'] as const;
const LINE_FORMATS = ['heading', 'bulletList', 'orderedList'] as const;
const FORMAT_ICONS = {
  bold: Bold,
  italic: Italic,
  heading: Heading,
  bulletList: List,
  orderedList: ListOrdered,
};
const MAX_ADDRESS_LENGTH = 2000;

interface MarkdownToolbarProps {
  control: Control<ItemForm>;
  name: MarkdownFieldName;
  formatting: TextFormatting;
  saveProps: ComponentProps<typeof Button>;
}

export function MarkdownToolbar({ control, name, formatting, saveProps }: MarkdownToolbarProps): ReactNode {
  const { t } = useTranslation();
  const state = { text: useWatch({ control, name }), selection: formatting.selection };
  const toggles = [
    ...INLINE_FORMATS.map((format) => ({
      format,
      isActive: hasInlineFormat(state, format),
      getToggledState: () => toggleInlineFormat(state, format),
    })),
    ...LINE_FORMATS.map((format) => ({
      format,
      isActive: hasLineFormat(state, format),
      getToggledState: () => toggleLineFormat(state, format),
    })),
  ];

  function promptLink(): void {
    promptText({
      title: t('notes.link.add'),
      fieldLabel: t('notes.link.fieldLabel'),
      placeholder: t('notes.link.placeholder'),
      confirmLabel: t('sharedItem.editor.add'),
      maxLength: MAX_ADDRESS_LENGTH,
      onSubmit: async (address) => formatting.applyEdit(name, insertLink(state, address)),
    });
  }

  return (
    <View role="toolbar" aria-label={t('notes.toolbar.label')} style={styles.toolbar}>
      <ScrollView
        contentContainerStyle={styles.buttons}
        alwaysBounceHorizontal={false}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        {toggles.map(({ format, isActive, getToggledState }) => (
          <FormatToggle
            key={format}
            icon={FORMAT_ICONS[format]}
            label={t(`notes.toolbar.${format}`)}
            isActive={isActive}
            onPress={() => formatting.applyEdit(name, getToggledState())}
          />
        ))}
        <IconButton
          icon={Link}
          size={20}
          color="textSecondary"
          label={t('notes.link.add')}
          onPress={promptLink}
        />
      </ScrollView>
      <Button {...saveProps} isCompact variant="text" style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the footer's padding, so that seven touch targets fit in 320 points.
  toolbar: { flexDirection: 'row', marginHorizontal: -10, marginVertical: -SPACING.sm },
  buttons: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-around' },
  save: { minWidth: SIZE.touchTarget, paddingHorizontal: 0 },
});
