import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { createStyleHook, createTint, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shows a dot in place of the icon. */
  dotColor?: string;
  trailing?: ReactNode;
  /** Omitted for a row that only informs. */
  onPress?(): void;
  /** Makes the row one of several choices. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, dotColor, trailing, onPress, isSelected, isDestructive } = props;
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={[styles.tile, isDestructive ? styles.dangerTile : styles.accentTile]}>
          <Icon name={icon} size={19} color={isDestructive ? 'danger' : 'accent'} />
        </View>
      )}
      {dotColor !== undefined && (
        <View style={[styles.tile, { backgroundColor: createTint(dotColor) }]}>
          <ColorDot color={dotColor} size={12} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {isSelected && <Icon name="check" size={22} color="accent" />}
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={props.isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 14,
      minHeight: 56,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    pressed: { backgroundColor: colors.surfacePressed },
    tile: {
      alignItems: 'center',
      borderRadius: radii.tile,
      height: 34,
      justifyContent: 'center',
      width: 34,
    },
    accentTile: { backgroundColor: colors.accentSurface },
    dangerTile: { backgroundColor: colors.dangerSurface },
    texts: { flex: 1 },
  })
);
