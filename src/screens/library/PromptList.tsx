import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollBody } from '../../components/ScrollBody';
import type { Prompt } from '../../prompts/prompt';
import { useAppStore } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { EmptyLibrary } from './EmptyLibrary';
import { PromptCard } from './PromptCard';

/** Otherwise the list would keep its scroll anchor and hide a card that is inserted at the top. */
const NO_SCROLL_ANCHOR = { disabled: true };

export function PromptList(): ReactElement {
  const prompts = useAppStore(state => state.visiblePrompts);
  const scrollResetCount = useAppStore(state => state.scrollResetCount);
  const listRef = useRef<FlashListRef<Prompt>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetCount]);

  if (prompts.length === 0) {
    return (
      <ScrollBody isCentered>
        <EmptyLibrary />
      </ScrollBody>
    );
  }
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={prompts}
        keyExtractor={getPromptId}
        renderItem={renderCard}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

function getPromptId(prompt: Prompt): string {
  return prompt.id;
}

function renderCard({ item }: ListRenderItemInfo<Prompt>): ReactElement {
  return <PromptCard prompt={item} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: spacing.sm },
  // The bottom padding lets the last card scroll clear of a toast.
  content: { paddingBottom: 64, paddingHorizontal: spacing.lg },
});
