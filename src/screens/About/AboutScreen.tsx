import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {View} from 'react-native';
import licenses from '@assets/licenses.json';
import {BrandMark} from '@components/BrandMark';
import {ListRow} from '@components/ListRow';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScreenHeader} from '@components/ScreenHeader';
import {ScrollContent} from '@components/ScrollContent';
import {Section} from '@components/Section';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {version} from '../../../package.json';
import type {StackScreenProps} from '../routes';

const text = messages.settings.about;

export function AboutScreen({navigation}: StackScreenProps<'About'>) {
  const {openSheet} = useSheet();

  function showLicense(library: (typeof licenses)[number]) {
    openSheet(
      <SheetLayout title={library.name} subtitle={library.license}>
        <Typography variant="bodyMedium">{library.text}</Typography>
      </SheetLayout>,
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      <ScrollContent>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <BrandMark />
          <Typography color="muted">
            {formatMessage(text.version, {version})}
          </Typography>
        </View>
        <Section>
          <ListRow
            icon={Lock}
            tone="success"
            {...messages.onboarding.privacy}
          />
          <ListRow
            icon={Stethoscope}
            tone="info"
            {...messages.onboarding.judgment}
          />
        </Section>
        <Section title={text.licenses}>
          {licenses.map(library => (
            <ListRow
              key={library.name}
              title={library.name}
              detail={library.license}
              onPress={() => showLicense(library)}
            />
          ))}
        </Section>
      </ScrollContent>
    </ScreenFrame>
  );
}
