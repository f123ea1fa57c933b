import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {useIsLargeText} from '@hooks/useIsLargeText';
import type {EventAppearance} from '../EventIcon';

function EntryIcon({icon, tone, isFilled}: EventAppearance) {
  return <Glyph icon={icon} color={tone} isFilled={isFilled} />;
}

type Props<Entry> = {
  /** A heading above the buttons. */
  title?: string;
  /** `DRUGS`, a category of `INTERVENTIONS`, or anything else with a unique label. */
  entries: readonly Entry[];
  /** Adds an icon before each label. */
  getAppearance?: (entry: Entry) => EventAppearance;
  onPick: (entry: Entry) => void;
};

/** Two columns of large buttons. One tap picks an entry. */
export function CatalogPicker<Entry extends {label: string}>({
  title,
  entries,
  getAppearance,
  onPick,
}: Props<Entry>) {
  const widthClassName = useIsLargeText() ? 'basis-full' : 'basis-2/5';
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Typography variant="labelLarge" color="muted" role="heading">
          {title}
        </Typography>
      )}
      <View className="flex-row flex-wrap gap-2">
        {entries.map(entry => (
          <Touchable
            key={entry.label}
            onPress={() => onPick(entry)}
            className={`min-h-14 grow flex-row items-center gap-2 rounded-button bg-raised px-3 py-1 ${widthClassName}`}>
            {getAppearance && <EntryIcon {...getAppearance(entry)} />}
            <Typography
              variant="titleMedium"
              className={getAppearance ? 'flex-1' : 'flex-1 text-center'}>
              {entry.label}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
