import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import type { Prompt } from '../../prompts/prompt';
import { isBlank } from '../../prompts/text';
import { useStoreApi } from '../../state/StoreContext';
import { spacing, TOUCH_TARGET } from '../../theme';
import { useAppNavigation } from '../routes';
import { PromptCardBody } from './PromptCardBody';
import { SwipeToDelete } from './SwipeToDelete';

interface PromptCardProps {
  prompt: Prompt;
}

/** The list recycles cards, so whatever one shows must derive from `prompt`. */
export const PromptCard = memo(PromptCardContent);

function PromptCardContent({ prompt }: PromptCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { copyPrompt, editPrompt, deletePrompt } = useStoreApi().getState();
  const isSwiping = useRef(false);

  function handlePress(): void {
    if (isSwiping.current) return;
    if (isBlank(prompt.text)) {
      editPrompt(prompt);
      navigation.navigate('Edit');
    } else {
      void copyPrompt(prompt);
    }
  }

  function openMenu(): void {
    if (!isSwiping.current) navigation.navigate('PromptMenu', { promptId: prompt.id });
  }

  return (
    <SwipeToDelete
      itemId={prompt.id}
      onSwipingChange={value => (isSwiping.current = value)}
      onDelete={deletePrompt}
    >
      <PromptCardBody
        prompt={prompt}
        onPress={handlePress}
        onOpenMenu={openMenu}
        onDelete={() => deletePrompt(prompt.id)}
      />
      {/* A sibling of the body, because screen readers do not reach a button inside a button. */}
      <View style={styles.menuButton}>
        <IconButton icon="dots-horizontal" label="More actions" size={22} onPress={openMenu} />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  // Centered on the last line of the body's details.
  menuButton: { bottom: 25 - TOUCH_TARGET / 2, position: 'absolute', right: spacing.xs },
});
