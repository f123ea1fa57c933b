import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {ListRow} from '@components/ListRow';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';
import {useSettings, useSettingsStore} from '../hooks/useSettings';
import {SPEECH_LANGUAGES, type SpeechLanguage} from '../types';

export function LanguageSheet() {
  const {speechLanguage} = useSettings();
  const {updateSettings} = useSettingsStore();
  const {closeSheet} = useSheet();

  function selectLanguage(language: SpeechLanguage) {
    updateSettings({speechLanguage: language});
    closeSheet();
  }

  return (
    <SheetLayout title={messages.settings.voice.language}>
      <View role="radiogroup">
        {SPEECH_LANGUAGES.map(language => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === speechLanguage}
            title={messages.settings.languages[language]}
            onPress={() => selectLanguage(language)}>
            {language === speechLanguage && (
              <Glyph icon={Check} color="brand" />
            )}
          </ListRow>
        ))}
      </View>
    </SheetLayout>
  );
}
