import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { SPEECH_LOCALES, type SpeechLocale } from '../../services';
import { LOCALE_LABELS } from '../../voice/locale';

interface LanguagePickerProps {
  locale: SpeechLocale;
  onChange(locale: SpeechLocale): void;
}

export function LanguagePicker({ locale, onChange }: LanguagePickerProps): ReactElement {
  return (
    <SegmentedControl
      label="Language"
      values={SPEECH_LOCALES}
      valueLabels={LOCALE_LABELS}
      selectedValue={locale}
      onChange={onChange}
    />
  );
}
