import type { ReactElement } from 'react';

import { TextButton } from '../../components/TextButton';
import { useAppNavigation } from '../routes';

export function TranscribeAgainButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TextButton
      icon="refresh"
      color="warning"
      label="Transcribe again"
      onPress={() => navigation.navigate('TranscribeAgain')}
    />
  );
}
