import {View} from 'react-native';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import type {ColorName} from '@styles/tokens';
import type {TotalLine} from '../types';
import {DebriefPanel} from './DebriefPanel';

const text = messages.debrief.totals;

type RowProps = {label: string; value: string; color: ColorName};

function TotalRow({label, value, color}: RowProps) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Typography variant="titleMedium" className="shrink">
        {label}
      </Typography>
      <Typography color={color} isTabular className="shrink">
        {value}
      </Typography>
    </View>
  );
}

/** What was given, and in a panel of its own what was only ordered. */
export function TotalsPanel({totals}: {totals: readonly TotalLine[]}) {
  const renderRows = (kind: 'given' | 'unconfirmed', color: ColorName) =>
    totals.flatMap(({label, [kind]: value}) =>
      value === null
        ? []
        : [<TotalRow key={label} label={label} value={value} color={color} />],
    );
  const givenRows = renderRows('given', 'muted');
  const unconfirmedRows = renderRows('unconfirmed', 'warning');

  return (
    <>
      <DebriefPanel title={text.title}>
        {givenRows.length > 0 ? (
          givenRows
        ) : (
          <Typography variant="bodyMedium" color="muted">
            {text.empty}
          </Typography>
        )}
      </DebriefPanel>
      {unconfirmedRows.length > 0 && (
        <DebriefPanel title={text.unconfirmedTitle}>
          {unconfirmedRows}
        </DebriefPanel>
      )}
    </>
  );
}
