import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

interface EmptyStateProps {
  /** Omitted for work in progress, which shows a spinner. */
  icon?: IconName;
  title: string;
  message?: string;
  isError?: boolean;
}

/** An icon, a title and a message, centered: for an empty list, a result or a problem. */
export function EmptyState(props: PropsWithChildren<EmptyStateProps>): ReactElement {
  const { icon, title, message, isError = false, children } = props;
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.tile, isError && styles.errorTile]}>
        {icon ? (
          <Icon name={icon} size={40} color={isError ? 'danger' : 'accent'} />
        ) : (
          <Spinner size="large" />
        )}
      </View>
      <AppText role="heading" variant="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="textMuted" isCentered style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      alignSelf: 'center',
      gap: spacing.sm,
      maxWidth: 320,
      paddingVertical: spacing.sm,
      width: '100%',
    },
    tile: {
      alignItems: 'center',
      backgroundColor: colors.accentSurface,
      borderRadius: radii.sheet,
      height: 84,
      justifyContent: 'center',
      marginBottom: spacing.md,
      width: 84,
    },
    errorTile: { backgroundColor: colors.dangerSurface },
    text: { alignSelf: 'stretch' },
  })
);
