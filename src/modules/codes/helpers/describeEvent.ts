import {formatDuration} from '@helpers/formatDuration';
import {formatMessage} from '@helpers/formatMessage';
import {formatNumber} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {EventContent} from '../eventContent';
import type {EventSource, LogEvent, Outcome} from '../types';

const {descriptions, outcomes, sources} = messages.codes;

type Part = string | number | null | undefined;

function joinParts(parts: Part[], separator = ' '): string {
  return parts
    .map(part => (typeof part === 'number' ? formatNumber(part) : part))
    .filter(Boolean)
    .join(separator);
}

/** `92/54 mmHg`, but `94%` and `110/min`. */
function formatReading(value: string, unit: string): string {
  return joinParts([value, unit], /^[%/]/.test(unit) ? '' : ' ');
}

/**
 * One line: "Epinephrine 1 mg", "Shock 3 · 200 J", "IO, right tibia". Takes an
 * event, or the bare content of a mention or revision. ASCII exports pass their
 * own `separator`.
 */
export function describeEvent(
  event: EventContent & Partial<Pick<LogEvent, 'ordinal' | 'isRearrest'>>,
  separator = ' · ',
): string {
  const {label} = event;
  switch (event.type) {
    case 'drug': {
      const name = event.isInfusion
        ? formatMessage(descriptions.infusion, {label})
        : label;
      return joinParts([name, event.dose, event.unit, event.route]);
    }
    case 'shock':
      return joinParts(
        [
          joinParts([label, event.ordinal]),
          event.energyJ === null ? null : `${event.energyJ} J`,
        ],
        separator,
      );
    case 'access':
      return joinParts([label, event.site], ', ');
    case 'fluid':
      return joinParts([label, event.dose, event.unit]);
    case 'diagnostic':
      return joinParts([label, event.value, event.unit]);
    case 'observation':
      return event.unit === null
        ? joinParts([label, event.value], ': ')
        : joinParts([label, formatReading(event.value, event.unit)]);
    case 'compressions':
      return event.isRearrest ? descriptions.rearrest : label;
    case 'voiceGap':
      return formatMessage(descriptions.voiceGap, {
        label,
        duration: formatDuration(event.durationMs),
      });
    default:
      return label;
  }
}

export function getSourceLabel(source: EventSource): string {
  return sources[source];
}

export function getOutcomeLabel(outcome: Outcome): string {
  return outcomes[outcome];
}
