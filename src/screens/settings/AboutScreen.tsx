import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { spacing } from '../../theme';
import { AppMark } from '../common/AppMark';
import { Screen } from '../common/Screen';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <Header title="About" />
      <ScrollBody>
        <View style={styles.identity}>
          <AppMark />
          <AppText variant="title" style={styles.name}>
            Saypile
          </AppText>
          <AppText variant="note" color="textMuted">
            Version {version}
          </AppText>
        </View>
        <ListGroup title="Privacy">
          <ListRow
            icon="card-text-outline"
            title="It stores prompts only"
            subtitle="Saypile generates no responses and connects to no AI service."
          />
          <ListRow
            icon="wifi-off"
            title="It makes no network connections"
            subtitle="Speech is written down on this phone. There is no account, and there are no ads or analytics."
          />
          <ListRow
            icon="cloud-off-outline"
            title="It stays out of cloud backups"
            subtitle="Your prompts and recordings aren't copied to iCloud or Google."
          />
        </ListGroup>
        <ListGroup title="Moving to a new phone">
          <ListRow
            icon="tray-arrow-up"
            title="Use Export backup"
            subtitle="Then import the file on the new phone. It carries text, dates and piles, but not recordings. Android's direct phone-to-phone transfer can also bring your library."
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { marginTop: spacing.md },
});
