import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createPanelStyle, createStyleHook, spacing } from '../theme';
import { AppText } from './AppText';

interface ListGroupProps {
  title?: string;
}

/** A bordered panel of `ListRow`s. */
export function ListGroup({ title, children }: PropsWithChildren<ListGroupProps>): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.panel}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    title: { marginBottom: 6, marginLeft: spacing.xs },
    panel: {
      ...createPanelStyle(colors),
      overflow: 'hidden',
    },
    divider: { borderTopColor: colors.border, borderTopWidth: 1 },
  })
);
