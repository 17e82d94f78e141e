import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import type { ImportStatus } from '../../state/importSlice';
import { useAppStore, useStoreApi } from '../../state/StoreContext';
import { Screen } from '../common/Screen';
import type { ScreenProps } from '../routes';
import { ImportSummary } from './ImportSummary';

const READING: ImportStatus = { phase: 'reading' };

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { chooseBackup, confirmImport, closeImport } = useStoreApi().getState();
  const status = useAppStore(state => state.importStatus) ?? READING;
  const isImporting = status.phase === 'importing';

  usePreventRemove(isImporting, () => {});
  useEffect(() => closeImport, [closeImport]);

  function renderButtons(): ReactNode {
    const cancelButton = (
      <Button
        variant="secondary"
        label="Cancel"
        isDisabled={isImporting}
        onPress={() => navigation.goBack()}
      />
    );
    switch (status.phase) {
      case 'reading':
        return cancelButton;
      case 'invalid':
      case 'unreadable':
        return (
          <>
            {cancelButton}
            <Button label="Choose another file" onPress={() => chooseBackup()} />
          </>
        );
      case 'preview':
      case 'importing':
        return (
          <>
            {cancelButton}
            <Button label="Import" isBusy={isImporting} onPress={confirmImport} />
          </>
        );
      case 'nothingNew':
        return <Button label="Done" onPress={() => navigation.goBack()} />;
      case 'imported':
        return <Button label="Go to library" onPress={() => navigation.popTo('Library')} />;
    }
  }

  return (
    <Screen buttons={renderButtons()}>
      <Header title="Import backup" />
      <ImportSummary status={status} />
    </Screen>
  );
}
