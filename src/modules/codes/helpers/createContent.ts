import {messages} from '@locales/messages';
import {getDrug} from '@modules/catalog/helpers/drugs';
import {getIntervention} from '@modules/catalog/helpers/interventions';
import {getRhythmLabel} from '@modules/catalog/helpers/rhythms';
import type {DoseUnit, Rhythm, Route} from '@modules/catalog/types';
import type {ContentOfType} from '../eventContent';

const {labels} = messages.codes;

function getCatalogFields(catalogId: string) {
  return {catalogId, label: getIntervention(catalogId).label};
}

type DrugOptions = {
  dose?: number | null;
  /** Defaults to the drug's own unit. */
  unit?: DoseUnit | null;
  route?: Route | null;
  isInfusion?: boolean;
};

export function createDrugContent(
  drugId: string,
  {dose = null, unit, route = null, isInfusion = false}: DrugOptions = {},
): ContentOfType<'drug'> {
  const drug = getDrug(drugId);
  return {
    type: 'drug',
    catalogId: drugId,
    label: drug.label,
    dose,
    unit: dose === null ? null : unit ?? drug.unit,
    route,
    isInfusion,
  };
}

export function createShockContent(
  energyJ: number | null = null,
  {isSynchronized = false} = {},
): ContentOfType<'shock'> {
  const label = isSynchronized ? labels.cardioversion : labels.shock;
  return {type: 'shock', label, energyJ, isSynchronized};
}

export function createRhythmContent(rhythm: Rhythm): ContentOfType<'rhythm'> {
  return {type: 'rhythm', label: getRhythmLabel(rhythm), rhythm};
}

export function createAirwayContent(
  catalogId: string,
): ContentOfType<'airway'> {
  return {type: 'airway', ...getCatalogFields(catalogId)};
}

export function createAccessContent(
  catalogId: string,
  site: string | null = null,
): ContentOfType<'access'> {
  return {type: 'access', ...getCatalogFields(catalogId), site};
}

export function createDiagnosticContent(
  catalogId: string,
  value: number | null = null,
): ContentOfType<'diagnostic'> {
  const unit = value === null ? null : getIntervention(catalogId).unit ?? null;
  return {type: 'diagnostic', ...getCatalogFields(catalogId), value, unit};
}

export function createFluidContent(
  catalogId: string,
  volumeMl: number | null = null,
): ContentOfType<'fluid'> {
  const unit = volumeMl === null ? null : 'mL';
  return {type: 'fluid', ...getCatalogFields(catalogId), dose: volumeMl, unit};
}

export function createCompressionsContent(
  action: 'start' | 'pause',
): ContentOfType<'compressions'> {
  const label =
    action === 'start' ? labels.compressionsStarted : labels.compressionsPaused;
  return {type: 'compressions', label, action, isPulseCheck: false};
}

/** A compression pause that makes a pulse check pending. */
export function createPulseCheckContent(): ContentOfType<'compressions'> {
  return {
    type: 'compressions',
    label: labels.pulseCheck,
    action: 'pause',
    isPulseCheck: true,
  };
}

export function createRoscContent(): ContentOfType<'rosc'> {
  return {type: 'rosc', label: labels.rosc};
}

export function createNoteContent(text: string): ContentOfType<'note'> {
  return {type: 'note', label: text};
}

/** Electrical therapy, ROSC care or a procedure from the catalog. */
export function createProcedureContent(
  catalogId: string,
): ContentOfType<'procedure'> {
  return {type: 'procedure', ...getCatalogFields(catalogId)};
}

export function createNamedProcedureContent(
  label: string,
): ContentOfType<'procedure'> {
  return {type: 'procedure', catalogId: null, label};
}

/** A vital sign (`92/54`), or a reversible cause with its status as `value`. */
export function createObservationContent(
  catalogId: string,
  value: string,
): ContentOfType<'observation'> {
  const unit = getIntervention(catalogId).unit ?? null;
  return {type: 'observation', ...getCatalogFields(catalogId), value, unit};
}

export function createVoiceGapContent(
  durationMs: number,
): ContentOfType<'voiceGap'> {
  return {type: 'voiceGap', label: labels.voiceGap, durationMs};
}
