import { memo, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { formatRelativeDate } from '../../prompts/dates';
import type { Prompt } from '../../prompts/prompt';
import { isBlank, RECORDING_ONLY_LABEL } from '../../prompts/text';
import { createPreview } from '../../search/preview';
import { useAppStore, useStoreApi } from '../../state/StoreContext';
import { createStyleHook, radii, spacing, TOUCH_TARGET } from '../../theme';
import { formatDuration } from '../../voice/duration';
import { useAppNavigation } from '../routes';
import { PromptDetails } from './PromptDetails';
import { PromptText } from './PromptText';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [
  { name: 'openMenu', label: 'More actions' },
  { name: 'delete', label: 'Delete' },
];

interface PromptCardProps {
  prompt: Prompt;
}

/** The list recycles cards, so whatever one shows must derive from `prompt`. */
export const PromptCard = memo(PromptCardContent);

function PromptCardContent({ prompt }: PromptCardProps): ReactElement {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { copyPrompt, editPrompt, deletePrompt } = useStoreApi().getState();
  const isCopied = useAppStore(state => state.toast?.copiedPromptId === prompt.id);
  const pile = useAppStore(state => state.piles.find(({ id }) => id === prompt.pileId));
  const searchTerms = useAppStore(state => state.searchTerms);
  const dateReferenceMs = useAppStore(state => state.dateReferenceMs);
  const isSwiping = useRef(false);

  const hasText = !isBlank(prompt.text);
  const preview = hasText ? createPreview(prompt, searchTerms) : RECORDING_ONLY_LABEL;
  const relativeDate = formatRelativeDate(prompt.createdAt, dateReferenceMs);
  const duration = prompt.audioPath && formatDuration(prompt.audioDurationMs ?? 0);
  const labelParts = [preview, pile?.name, duration, relativeDate, duration && 'Has a recording'];

  function handlePress(): void {
    if (isSwiping.current) return;
    if (hasText) {
      void copyPrompt(prompt);
    } else {
      editPrompt(prompt);
      navigation.navigate('Edit');
    }
  }

  function openMenu(): void {
    if (!isSwiping.current) navigation.navigate('PromptMenu', { promptId: prompt.id });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') void deletePrompt(prompt.id);
    else if (nativeEvent.actionName === 'openMenu') openMenu();
  }

  return (
    <SwipeToDelete
      itemId={prompt.id}
      onSwipingChange={value => (isSwiping.current = value)}
      onDelete={deletePrompt}
    >
      <Pressable
        testID="prompt-card"
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={hasText ? 'Copies the prompt' : 'Opens the editor'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handlePress}
        onLongPress={openMenu}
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
      {/* A sibling of the card, because screen readers do not reach a button inside a button. */}
      <View style={styles.menuButton}>
        <IconButton icon="dots-horizontal" label="More actions" size={22} onPress={openMenu} />
      </View>
    </SwipeToDelete>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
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
    menuButton: { bottom: 25 - TOUCH_TARGET / 2, position: 'absolute', right: spacing.xs },
  })
);
