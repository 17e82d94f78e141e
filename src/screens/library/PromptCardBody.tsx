import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatRelativeDate } from '../../prompts/dates';
import type { Prompt } from '../../prompts/prompt';
import { isBlank } from '../../prompts/text';
import { createPreview } from '../../search/preview';
import { useAppStore } from '../../state/StoreContext';
import { createPanelStyle, createStyleHook, spacing, TOUCH_TARGET } from '../../theme';
import { formatDuration } from '../../voice/duration';
import { PromptDetails } from './PromptDetails';
import { PromptText } from './PromptText';

const ACCESSIBILITY_ACTIONS = [
  { name: 'openMenu', label: 'More actions' },
  { name: 'delete', label: 'Delete' },
];

interface PromptCardBodyProps {
  prompt: Prompt;
  onPress(): void;
  onOpenMenu(): void;
  onDelete(): void;
}

/** The part of a card that a keystroke in the search field or a copy re-renders. */
export function PromptCardBody(props: PromptCardBodyProps): ReactElement {
  const { prompt, onPress, onOpenMenu, onDelete } = props;
  const styles = useStyles();
  const isCopied = useAppStore(state => state.toast?.copiedPromptId === prompt.id);
  const pile = useAppStore(state => state.piles.find(({ id }) => id === prompt.pileId));
  const searchTerms = useAppStore(state => state.searchTerms);
  const dateReferenceMs = useAppStore(state => state.dateReferenceMs);

  const hasText = !isBlank(prompt.text);
  const preview = createPreview(prompt, searchTerms);
  const relativeDate = formatRelativeDate(prompt.createdAt, dateReferenceMs);
  const duration = prompt.audioPath && formatDuration(prompt.audioDurationMs ?? 0);
  const labelParts = [preview, pile?.name, duration, relativeDate, duration && 'Has a recording'];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') onDelete();
    else if (nativeEvent.actionName === 'openMenu') onOpenMenu();
  }

  return (
    <Pressable
      testID="prompt-card"
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={hasText ? 'Copies the prompt' : 'Opens the editor'}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onPress}
      onLongPress={onOpenMenu}
      style={({ pressed }) => [styles.card, pressed && styles.pressed, isCopied && styles.copied]}
    >
      {hasText ? (
        <PromptText preview={preview} searchTerms={searchTerms} />
      ) : (
        <AppText color="textMuted">{preview}</AppText>
      )}
      <View style={styles.footer}>
        <PromptDetails pile={pile} duration={duration} relativeDate={relativeDate} />
        <View style={styles.copiedMark}>
          {isCopied && (
            <View testID="copied-mark">
              <Icon name="check" size={22} color="accent" />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: {
      ...createPanelStyle(colors),
      gap: 6,
      paddingBottom: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: 14,
    },
    pressed: { backgroundColor: colors.surfacePressed },
    copied: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
    footer: {
      alignItems: 'flex-end',
      flexDirection: 'row',
      paddingRight: TOUCH_TARGET - spacing.lg,
    },
    // Always takes its room, so that a copy cannot change the card's height.
    copiedMark: { height: 24, justifyContent: 'center', width: 24 },
  })
);
