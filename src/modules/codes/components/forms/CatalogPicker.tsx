import {View} from 'react-native';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';

type Props<Entry> = {
  /** A heading above the buttons. */
  title?: string;
  /** `DRUGS`, a category of `INTERVENTIONS`, or anything else with a unique label. */
  entries: readonly Entry[];
  onPick: (entry: Entry) => void;
};

/** Two columns of large buttons. One tap picks an entry. */
export function CatalogPicker<Entry extends {label: string}>({
  title,
  entries,
  onPick,
}: Props<Entry>) {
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
            className="min-h-14 grow basis-2/5 items-center justify-center rounded-button bg-raised px-2 py-1">
            <Typography
              variant="titleMedium"
              className="max-w-full text-center">
              {entry.label}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
