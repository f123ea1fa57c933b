import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useFieldArray, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {ActionButton} from '@components/ActionButton';
import {Badge} from '@components/Badge';
import {NumberField} from '@components/form/NumberField';
import {GlyphButton} from '@components/GlyphButton';
import {useSheet} from '@components/sheet/useSheet';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumber} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {sumIoRates} from '../helpers/calculatePull';
import {getIoLabel} from '../helpers/formatCrrt';
import {ioLinesSchema} from '../helpers/formSchemas';
import type {PlanEditor} from '../hooks/usePlanEditor';
import type {IoDirection} from '../types';
import {DripSwitches} from './DripSwitches';
import {FieldGrid} from '@components/form/FieldGrid';
import {NamedLineSheet} from './NamedLineSheet';
import {Caption} from './Caption';
import {PlanPanel} from './PlanPanel';
import {ValueTile} from './ValueTile';

const {io: text} = messages.crrt;

/** The hourly intake and output. */
export function IoPanel({editor}: {editor: PlanEditor}) {
  const {form, isLocked, refreshPlan} = editor;
  const {control} = form;
  const {openSheet} = useSheet();
  const {fields, append, remove} = useFieldArray({control, name: 'ioLines'});
  const lines = fields.map((field, index) => ({...field, index}));

  function renderField(line: (typeof lines)[number]) {
    return isLocked ? (
      <ValueTile
        key={line.id}
        label={getIoLabel(line)}
        value={`${line.rateMlH || 0} mL/h`}
        onPress={refreshPlan}
      />
    ) : (
      <NumberField
        key={line.id}
        control={control}
        name={`ioLines.${line.index}.rateMlH`}
        label={getIoLabel(line)}
        unit="mL/h"
        placeholder="0"
      />
    );
  }

  function renderLines(direction: IoDirection) {
    const ownLines = lines.filter(line => line.direction === direction);
    return (
      <View className="gap-2">
        <FieldGrid>
          {ownLines.filter(line => line.name === null).map(renderField)}
        </FieldGrid>
        {ownLines
          .filter(line => line.name !== null)
          .map(line => (
            <View key={line.id} className="flex-row items-center gap-1">
              <View className="flex-1">{renderField(line)}</View>
              {!isLocked && (
                <GlyphButton
                  icon={X}
                  color="muted"
                  label={formatMessage(text.removeLine, {
                    name: getIoLabel(line),
                  })}
                  onPress={() => remove(line.index)}
                />
              )}
            </View>
          ))}
      </View>
    );
  }

  function addLine() {
    openSheet(
      <NamedLineSheet onAdd={line => append(line, {shouldFocus: false})} />,
    );
  }

  return (
    <PlanPanel title={text.title} accessory={<IoTotals editor={editor} />}>
      <Caption>{text.inHint}</Caption>
      {renderLines('in')}
      <DripSwitches editor={editor} />
      <Divider />
      <Caption>{text.outHint}</Caption>
      {renderLines('out')}
      <ActionButton
        variant="tonal"
        icon={Plus}
        label={text.addLine}
        onPress={isLocked ? refreshPlan : addLine}
      />
    </PlanPanel>
  );
}

function IoTotals({editor}: {editor: PlanEditor}) {
  const {data: items} = ioLinesSchema.safeParse(
    useWatch({control: editor.form.control, name: 'ioLines'}),
  );
  const formatTotal = (direction: IoDirection, addedMlH: number) =>
    formatMessage(text.totals[direction], {
      rate: items
        ? formatNumber(sumIoRates(items, direction) + addedMlH, 1)
        : '–',
    });

  return (
    <View className="shrink flex-row flex-wrap gap-2">
      <Badge tone="info" label={formatTotal('in', editor.dripRateMlH)} />
      <Badge tone="warning" label={formatTotal('out', 0)} />
    </View>
  );
}
