import {messages} from '@locales/messages';
import {DRUGS, EPINEPHRINE_ID, getDrug} from '@modules/catalog/helpers/drugs';
import {INTERVENTIONS} from '@modules/catalog/helpers/interventions';
import {rhythmSchema} from '@modules/catalog/types';
import type {EventContent, EventType} from '@modules/codes/eventContent';
import * as factories from '@modules/codes/helpers/createContent';

const {add: text, row} = messages.codeLog;
const {categories} = messages.eventForms;

/** A form to open, or a list of further entries. */
export type MenuEntry = {label: string; type: EventType} & (
  | {content: EventContent}
  | {entries: readonly MenuEntry[]}
);

export function createEntry(
  content: EventContent,
  label = content.label,
): MenuEntry {
  return {label, type: content.type, content};
}

function createGroup(
  label: string,
  type: EventType,
  contents: EventContent[],
): MenuEntry {
  return {label, type, entries: contents.map(content => createEntry(content))};
}

function createCatalogGroup(
  category: keyof typeof categories,
  type: EventType,
  createContent: (catalogId: string) => EventContent,
): MenuEntry {
  const contents = INTERVENTIONS[category].map(({id}) => createContent(id));
  return createGroup(categories[category], type, contents);
}

export const RHYTHM_MENU = createGroup(
  text.rhythm,
  'rhythm',
  rhythmSchema.options.map(factories.createRhythmContent),
);

type Defaults = {
  getDefaultDose: (drugId: string) => number | null;
  energyJ: number;
};

/** Everything that can be back-charted. */
export function createEventMenu({
  getDefaultDose,
  energyJ,
}: Defaults): MenuEntry {
  const createDose = ({id}: {id: string}) =>
    factories.createDrugContent(id, {dose: getDefaultDose(id)});
  const {electricalTherapy, procedure, roscCare} = INTERVENTIONS;
  const procedures = [...electricalTherapy, ...procedure, ...roscCare].map(
    ({id}) => createEntry(factories.createProcedureContent(id)),
  );

  const entries: MenuEntry[] = [
    createEntry(createDose(getDrug(EPINEPHRINE_ID))),
    createGroup(
      text.drug,
      'drug',
      DRUGS.filter(({id}) => id !== EPINEPHRINE_ID).map(createDose),
    ),
    createEntry(factories.createShockContent(energyJ)),
    RHYTHM_MENU,
    createGroup(text.cpr, 'compressions', [
      factories.createCompressionsContent('start'),
      factories.createCompressionsContent('pause'),
      factories.createPulseCheckContent(),
      factories.createRoscContent(),
    ]),
    createCatalogGroup('airway', 'airway', factories.createAirwayContent),
    createCatalogGroup('access', 'access', factories.createAccessContent),
    createCatalogGroup('fluid', 'fluid', factories.createFluidContent),
    createCatalogGroup(
      'diagnostic',
      'diagnostic',
      factories.createDiagnosticContent,
    ),
    createCatalogGroup('vitalSign', 'observation', catalogId =>
      factories.createObservationContent(catalogId, ''),
    ),
    {
      label: categories.procedure,
      type: 'procedure',
      entries: [
        ...procedures,
        createEntry(
          factories.createNamedProcedureContent(''),
          text.otherProcedure,
        ),
      ],
    },
    createEntry(factories.createNoteContent(''), row.note),
  ];
  return {label: messages.codeLog.addPastEvent, type: 'note', entries};
}
