import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { SPEECH_LOCALES, type SpeechLocale } from '../../services';
import { useAppStore } from '../../state/StoreContext';
import { LOCALE_LABELS } from '../../voice/locale';
import { useAppNavigation } from '../routes';

export function LanguageSheet(): ReactElement {
  return (
    <MenuSheet label="Transcription language">
      <AppText role="heading" variant="heading">
        Transcription language
      </AppText>
      <ListGroup>
        {SPEECH_LOCALES.map(locale => (
          <LanguageRow key={locale} locale={locale} />
        ))}
      </ListGroup>
      <AppText variant="note" color="textMuted">
        Your next recording starts in this language. You can switch while you record.
      </AppText>
    </MenuSheet>
  );
}

function LanguageRow({ locale }: { locale: SpeechLocale }): ReactElement {
  const navigation = useAppNavigation();
  const isSelected = useAppStore(state => state.defaultLocale === locale);
  const setDefaultLocale = useAppStore(state => state.setDefaultLocale);
  const isLocaleAvailable = useAppStore(state => state.isLocaleAvailable);
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    void isLocaleAvailable(locale).then(setIsAvailable);
  }, [isLocaleAvailable, locale]);

  return (
    <ListRow
      title={LOCALE_LABELS[locale]}
      subtitle={isAvailable ? undefined : 'Not available on this phone yet'}
      isSelected={isSelected}
      onPress={() => {
        void setDefaultLocale(locale);
        navigation.goBack();
      }}
    />
  );
}
