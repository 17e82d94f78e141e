import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { Icon } from '../../components/Icon';
import type { Pile } from '../../piles/pile';
import { getPileCount } from '../../prompts/pileFilter';
import { formatCount } from '../../prompts/text';
import { useAppStore } from '../../state/StoreContext';
import { createPanelStyle, createStyleHook, spacing } from '../../theme';
import { useAppNavigation } from '../routes';
import { usePileMoves } from './usePileMoves';

const ROW_HEIGHT = 60;

interface PileRowProps {
  pile: Pile;
}

export function PileRow({ pile }: PileRowProps): ReactElement {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const promptCount = useAppStore(state => getPileCount(state.counts, pile.id));
  const countText = formatCount(promptCount, 'prompt');
  const moves = usePileMoves(pile).filter(move => move.isPossible);

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${pile.name}, ${countText}`}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(move => move.name === nativeEvent.actionName)?.perform()
        }
        onPress={() => navigation.navigate('PileForm', { pileId: pile.id })}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <ColorDot color={pile.color} size={16} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" style={styles.name}>
            {pile.name}
          </AppText>
          <AppText variant="note" color="textMuted">
            {countText}
          </AppText>
        </View>
      </Pressable>
      <Sortable.Handle>
        <View testID={`drag-handle-${pile.name}`} style={styles.handle}>
          <Icon name="drag-horizontal-variant" size={22} />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: {
      ...createPanelStyle(colors),
      alignItems: 'center',
      flexDirection: 'row',
      overflow: 'hidden',
    },
    button: {
      alignItems: 'center',
      flex: 1,
      flexDirection: 'row',
      gap: 14,
      minHeight: ROW_HEIGHT,
      paddingLeft: spacing.lg,
      paddingVertical: spacing.sm,
    },
    pressed: { backgroundColor: colors.surfacePressed },
    texts: {
      alignItems: 'center',
      columnGap: spacing.md,
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
    },
    name: { maxWidth: '100%' },
    handle: { alignItems: 'center', height: ROW_HEIGHT, justifyContent: 'center', width: 54 },
  })
);
