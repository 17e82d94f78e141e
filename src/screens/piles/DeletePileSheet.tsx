import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useStoreApi } from '../../state/StoreContext';
import type { ScreenProps } from '../routes';

export function DeletePileSheet({ navigation, route }: ScreenProps<'DeletePile'>): ReactElement {
  const { pileId } = route.params;
  const { piles, deletePile } = useStoreApi().getState();
  // Read once, so that the title keeps the name while the sheet closes.
  const [pileName] = useState(() => piles.find(pile => pile.id === pileId)?.name);

  return (
    <ConfirmationSheet
      title={`Delete “${pileName}”?`}
      message="Prompts in this pile become unfiled"
      cancelLabel="Cancel"
      confirmLabel="Delete pile"
      onConfirm={() => {
        void deletePile(pileId);
        navigation.goBack();
      }}
    />
  );
}
