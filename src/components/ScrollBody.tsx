import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

interface ScrollBodyProps {
  /** Centers the content vertically while it fits. */
  isCentered?: boolean;
}

/** The scrolling content of a screen, inside the screen margin. */
export function ScrollBody(props: PropsWithChildren<ScrollBodyProps>): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, props.isCentered && styles.centered]}
    >
      {props.children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 20, padding: spacing.lg, paddingTop: spacing.sm },
  centered: { justifyContent: 'center' },
});
