import {FormProvider} from 'react-hook-form';
import {Panel} from '@components/Panel';
import {formatDueTime} from '@helpers/formatDueTime';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {formatSignedMl, getHoursLabel} from '../helpers/formatCrrt';
import type {PlanEditor} from '../hooks/usePlanEditor';
import type {CrrtWindow} from '../types';
import {FieldGrid} from '@components/form/FieldGrid';
import {Caption} from './Caption';
import {WindowFields} from './WindowFields';
import {ValueTile} from './ValueTile';
import {WindowEndRow} from './WindowEndRow';

const {fields: text} = messages.crrt;

/** The goal, the balance, the hours remaining and the downtime. */
export function GoalPanel({editor}: {editor: PlanEditor}) {
  const {plan, form, isLocked, refreshPlan} = editor;
  if (plan.window && isLocked) {
    return <LockedGoalPanel editor={editor} window={plan.window} />;
  }
  return (
    <FormProvider {...form}>
      <Panel className="gap-3 p-4">
        <WindowFields
          balanceLabel={text.balance}
          balanceHint={text.balanceHint}
          hoursLabel={getHoursLabel(plan.window, editor.nowMs)}
          savedBalance={
            plan.window && (
              <ValueTile
                label={text.balance}
                value={formatSignedMl(plan.window.balanceToDateMl)}
                actionHint={messages.crrt.balanceSheet.title}
                onPress={refreshPlan}
              />
            )
          }
        />
        <WindowEndRow editor={editor} />
      </Panel>
    </FormProvider>
  );
}

type LockedProps = {editor: PlanEditor; window: CrrtWindow};

function LockedGoalPanel({editor, window}: LockedProps) {
  const tiles = [
    {label: text.goal, value: formatSignedMl(window.goalNetMl)},
    {label: text.balance, value: formatSignedMl(window.balanceToDateMl)},
    {
      label: text.windowEnd,
      value: formatDueTime(window.endsAt.epochMs, editor.nowMs),
    },
    {label: text.downtime, value: formatQuantity(window.downtimeMin, 'min')},
  ];
  return (
    <Panel className="gap-3 p-4">
      <FieldGrid>
        {tiles.map(tile => (
          <ValueTile key={tile.label} {...tile} onPress={editor.refreshPlan} />
        ))}
      </FieldGrid>
      <Caption>
        {editor.phase === 'ended' ? text.endedHint : text.staleHint}
      </Caption>
    </Panel>
  );
}
