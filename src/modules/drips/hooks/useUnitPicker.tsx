import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {ChoiceGroup} from '@components/ChoiceGroup';
import {Glyph} from '@components/Glyph';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';

type Options<Unit> = {
  label: string;
  units: readonly Unit[];
  unit: Unit;
  onChange: (unit: Unit) => void;
};

/**
 * A unit `button` for a field's suffix, and the `choices` that it expands below
 * the field's row. They are inline because a sheet cannot open another sheet.
 */
export function useUnitPicker<Unit extends string>({
  label,
  units,
  unit,
  onChange,
}: Options<Unit>) {
  const [isExpanded, setIsExpanded] = useState(false);
  return {
    button: (
      <Touchable
        aria-label={`${label}, ${unit}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-3 -mr-1 min-h-12 min-w-12 flex-row items-center justify-end">
        <Typography variant="labelMedium" color="brand" className="shrink">
          {unit}
        </Typography>
        <Glyph
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="brand"
          size={14}
        />
      </Touchable>
    ),
    choices: isExpanded && (
      <ChoiceGroup
        label={label}
        isLabelHidden
        choices={units.map(value => ({value, label: value}))}
        value={unit}
        onChange={nextUnit => {
          onChange(nextUnit);
          setIsExpanded(false);
        }}
      />
    ),
  };
}
