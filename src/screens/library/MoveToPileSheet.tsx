import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { findPrompt } from '../../state/librarySlice';
import { useAppStore } from '../../state/StoreContext';
import type { ScreenProps } from '../routes';

export function MoveToPileSheet({ navigation, route }: ScreenProps<'MoveToPile'>): ReactElement {
  const { promptId } = route.params;
  const piles = useAppStore(state => state.piles);
  const currentPileId = useAppStore(state => findPrompt(state, promptId)?.pileId);
  const movePrompt = useAppStore(state => state.movePrompt);

  function choosePile(pileId: string | null): void {
    if (pileId !== currentPileId) void movePrompt(promptId, pileId);
    navigation.goBack();
  }

  return (
    <MenuSheet label="Move to pile">
      <AppText role="heading" variant="heading">
        Move to pile
      </AppText>
      <ListGroup>
        <ListRow
          icon="layers-off-outline"
          title="None"
          isSelected={currentPileId === null}
          onPress={() => choosePile(null)}
        />
        {piles.map(pile => (
          <ListRow
            key={pile.id}
            dotColor={pile.color}
            title={pile.name}
            isSelected={currentPileId === pile.id}
            onPress={() => choosePile(pile.id)}
          />
        ))}
        <ListRow
          icon="plus"
          title="New pile"
          onPress={() => navigation.replace('PileForm', { promptId })}
        />
      </ListGroup>
    </MenuSheet>
  );
}
