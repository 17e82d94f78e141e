import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import appMark from '../../../assets/images/app-mark.png';

/** The same size as on the native launch screens. */
export function AppMark(): ReactElement {
  return <Image accessible aria-label="Saypile" source={appMark} style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { height: 96, width: 96 },
});
