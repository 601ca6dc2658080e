import BookOpen from 'lucide-react-native/icons/book-open';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import List from 'lucide-react-native/icons/list';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { Tile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toasts';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SHORT_SCREEN_HEIGHT, SIZE, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { playSelectionHaptic } from '../../services/haptics';
import { useChatService } from '../../store/ChatProvider';
import { useIsOnline } from '../../store/connectivityStore';
import { ChatScrollView } from './ChatScrollView';
import type { ChatSourceState } from './useChatSource';

/** At the default font size. Larger text puts each suggestion on its own row. */
const MIN_SUGGESTION_WIDTH = 135;

const TOPIC_SUGGESTIONS = [
  { name: 'act', icon: Droplet },
  { name: 'ecmo', icon: Wind },
  { name: 'rewarming', icon: Thermometer },
  { name: 'kidneys', icon: HeartPulse },
] as const;

const ITEM_SUGGESTIONS = [
  { name: 'summary', icon: List },
  { name: 'comparison', icon: BookOpen },
] as const;

/** Suggests questions on general topics, or on the team item that the new chat is about. */
export function EmptyChat({ source: { item, selection } }: { source: ChatSourceState }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sendText } = useChatService();
  const isOnline = useIsOnline();
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = height < SHORT_SCREEN_HEIGHT;

  function askQuestion(question: string): void {
    playSelectionHaptic();
    Keyboard.dismiss();
    sendText(question, selection).catch(showErrorToast);
  }

  return (
    <ChatScrollView contentContainerStyle={styles.content}>
      <Tile isRound size={isShortScreen ? 52 : 72}>
        {item ? (
          <Icon icon={FileText} size={28} color="accent" />
        ) : (
          <BrandMark size={isShortScreen ? 30 : 40} />
        )}
      </Tile>
      <View style={styles.texts}>
        {item && (
          <Text variant="overline" color="textSecondary" isCentered>
            {t('ask.welcome.itemOverline')}
          </Text>
        )}
        <Text role="heading" variant={isShortScreen ? 'title' : 'heading'} numberOfLines={4} isCentered>
          {item?.title ?? t('ask.welcome.title')}
        </Text>
        <Text variant={isShortScreen ? 'caption' : 'body'} color="textSecondary" isCentered>
          {t(item ? 'ask.welcome.itemHint' : 'ask.welcome.hint')}
        </Text>
      </View>
      <View style={[styles.suggestions, !isShortScreen && styles.spacious, !isOnline && styles.disabled]}>
        {(item ? ITEM_SUGGESTIONS : TOPIC_SUGGESTIONS).map(({ name, icon }) => (
          <Touchable
            key={name}
            disabled={!isOnline}
            style={[
              styles.suggestion,
              { minWidth: MIN_SUGGESTION_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
            ]}
            onPress={() => askQuestion(t(`ask.suggestions.${name}.question`, { title: item?.title ?? '' }))}
          >
            <Icon icon={icon} size={15} color="accent" />
            <Text variant="label" style={styles.suggestionLabel}>
              {t(`ask.suggestions.${name}.label`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </ChatScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  texts: { gap: 6, maxWidth: 340 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, width: '100%', maxWidth: 344 },
  spacious: { marginTop: SPACING.md },
  disabled: { opacity: 0.45 },
  suggestion: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  suggestionLabel: { flexShrink: 1 },
}));
