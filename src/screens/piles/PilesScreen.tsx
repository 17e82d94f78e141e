import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItemInfo,
} from 'react-native-sortables';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ScrollBody } from '../../components/ScrollBody';
import type { Pile } from '../../piles/pile';
import { useAppStore } from '../../state/StoreContext';
import { durations, spacing } from '../../theme';
import { Screen } from '../common/Screen';
import type { ScreenProps } from '../routes';
import { PileRow } from './PileRow';

export function PilesScreen({ navigation }: ScreenProps<'Piles'>): ReactElement {
  const hasPiles = useAppStore(state => state.piles.length > 0);
  return (
    <Screen
      buttons={
        <Button icon="plus" label="Add pile" onPress={() => navigation.navigate('PileForm')} />
      }
    >
      <Header title="Piles" />
      {hasPiles ? (
        <PileList />
      ) : (
        <ScrollBody isCentered>
          <EmptyState
            icon="layers-outline"
            title="No piles yet"
            message="Piles keep related prompts together, such as Writing or Code. Filing is always optional."
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

function PileList(): ReactElement {
  const piles = useAppStore(state => state.piles);
  const movePile = useAppStore(state => state.movePile);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps the dragged order until it is remounted.
  const [failureCount, setFailureCount] = useState(0);

  async function storeOrder(drag: SortableGridDragEndParams<Pile>): Promise<void> {
    if (drag.fromIndex === drag.toIndex) return;
    if (!(await movePile(drag.key, drag.toIndex))) setFailureCount(count => count + 1);
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Sortable.Grid
        key={failureCount}
        data={piles}
        renderItem={renderPile}
        onDragEnd={storeOrder}
        customHandle
        dragActivationDelay={0}
        // With the default of 5, a quick drag leaves the handle before the first frame activates it.
        dragActivationFailOffset={100}
        activationAnimationDuration={durations.fast}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        overDrag="vertical"
        rowGap={10}
        scrollableRef={scrollRef}
      />
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        Tap a pile to rename or recolor it. Drag to reorder.
      </AppText>
    </Animated.ScrollView>
  );
}

function renderPile({ item }: SortableGridRenderItemInfo<Pile>): ReactElement {
  return <PileRow pile={item} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  hint: { marginHorizontal: spacing.xs, marginTop: spacing.md },
});
