import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Spinner } from '../../components/Spinner';
import { useAppStore, useStoreApi } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { LOCALE_LABELS } from '../../voice/locale';
import { Screen } from '../common/Screen';
import type { ScreenProps } from '../routes';
import { ExportResult } from './ExportResult';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { exportBackup, chooseBackup, openStorePage, refreshOrder, dismissExportResult } =
    useStoreApi().getState();
  const pileCount = useAppStore(state => state.piles.length);
  const defaultLocale = useAppStore(state => state.defaultLocale);
  const isExporting = useAppStore(state => state.exportStatus.phase === 'exporting');
  const chevron = <Icon name="chevron-right" size={22} />;

  useEffect(
    () => () => {
      dismissExportResult();
      refreshOrder();
    },
    [dismissExportResult, refreshOrder]
  );

  return (
    <Screen>
      <Header title="Settings" />
      <ScrollBody>
        <ListGroup title="Library">
          <ListRow
            icon="layers-outline"
            title="Piles"
            trailing={
              <>
                <AppText color="textMuted">{pileCount}</AppText>
                {chevron}
              </>
            }
            onPress={() => navigation.navigate('Piles')}
          />
          <ListRow
            icon="translate"
            title="Transcription language"
            subtitle={LOCALE_LABELS[defaultLocale]}
            trailing={chevron}
            onPress={() => navigation.navigate('Language')}
          />
        </ListGroup>
        <ListGroup title="Backup">
          <ListRow
            icon="tray-arrow-up"
            title="Export backup"
            subtitle={
              isExporting ? 'Preparing your backup…' : 'Text, dates and piles. No recordings.'
            }
            trailing={isExporting ? <Spinner /> : chevron}
            isDisabled={isExporting}
            onPress={exportBackup}
          />
          <ListRow
            icon="tray-arrow-down"
            title="Import backup"
            subtitle="Adds to what you already have."
            trailing={chevron}
            isDisabled={isExporting}
            onPress={() => chooseBackup(() => navigation.navigate('Import'))}
          />
        </ListGroup>
        <ListGroup title="Saypile">
          <ListRow
            icon="star-outline"
            title="Rate the app"
            trailing={<Icon name="open-in-new" size={18} />}
            onPress={openStorePage}
          />
          <ListRow
            icon="shield-check-outline"
            title="About"
            trailing={chevron}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        <AppText variant="caption" color="textMuted" isCentered>
          No account. No ads. No network.
        </AppText>
      </ScrollBody>
      <View style={styles.result}>
        <ExportResult />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { paddingHorizontal: spacing.lg },
});
