import {
  createAccessContent,
  createDiagnosticContent,
  createDrugContent,
  createFluidContent,
  createNoteContent,
  createObservationContent,
  createShockContent,
  createVoiceGapContent,
} from '@modules/codes/helpers/createContent';
import {describeEvent} from '@modules/codes/helpers/describeEvent';
import {getEventMarks} from '@modules/codes/helpers/getEventMarks';
import {getLatestRows, getLogRows} from '@modules/codes/helpers/logRows';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {undoLatestEntry} from '../factories/logCommands';

const EPINEPHRINE = createDrugContent('epinephrine');

let code;
beforeEach(() => {
  code = startTestCode();
});

test.each([
  ['Epinephrine 0.5 mg', createDrugContent('epinephrine', {dose: 0.5})],
  ['Epinephrine infusion', {...EPINEPHRINE, isInfusion: true}],
  ['Shock 3 · 200 J', {...createShockContent(200), ordinal: 3}],
  ['Shock', createShockContent()],
  ['IO, right tibia', createAccessContent('io', 'right tibia')],
  ['Normal saline 1,000 mL', createFluidContent('normalSaline', 1000)],
  ['EtCO2 0 mmHg', createDiagnosticContent('etco2', 0)],
  ['SpO2 94%', createObservationContent('oxygenSaturation', '94')],
  ['Heart rate 110/min', createObservationContent('heartRate', '110')],
  ['Hypoxia: treated', createObservationContent('hypoxia', 'treated')],
  ['Voice was off for 0:42', createVoiceGapContent(42000)],
])('describes "%s"', (expectedDescription, content) => {
  expect(describeEvent(content)).toBe(expectedDescription);
});

describe('marks', () => {
  const getTexts = event => getEventMarks(event).map(mark => mark.text);

  test('of a repeated order', () => {
    code.speakEvent(10, EPINEPHRINE, 'order');
    const {event} = code.speakEvent(12, EPINEPHRINE, 'readBack');
    expect(getTexts(event)).toEqual([
      'Ordered, not confirmed',
      'Default dose',
      'Heard 2 times',
    ]);
  });

  test('of an edited and voided late entry', () => {
    const {event} = code.store.backChartEvent(EPINEPHRINE, getTimeMs(0)).value;
    code.store.editEvent(event.id, {content: createDrugContent('atropine')});
    code.store.voidEvent(event.id);
    expect(getTexts(code.getLog().events.at(-1))).toEqual([
      'Entered in error',
      'Late entry',
      'Edited',
    ]);
  });
});

describe('rows', () => {
  const getLabels = rows => rows.map(row => row.event.label);
  const speakNotes = (seconds, texts) =>
    texts.map(text => code.speakEvent(seconds, createNoteContent(text)).event);

  test('consecutive voice notes collapse into one that shows the latest', () => {
    const notes = speakNotes(10, ['one', 'two', 'three']);
    expect(getLogRows(code.getLog().events)[1]).toEqual({
      id: notes[0].id,
      event: notes[2],
      earlierNotes: notes.slice(0, 2),
    });
  });

  test('a kept note has a row of its own', () => {
    const notes = speakNotes(10, ['one', 'two', 'three']);
    code.store.keepNote(notes[1].id);
    expect(getLogRows(code.getLog().events)).toHaveLength(4);
  });

  test('the latest five are newest first, and room talk takes one', () => {
    ['epinephrine', 'amiodarone', 'atropine', 'lidocaine'].forEach(drugId =>
      code.longPressDrug(10, drugId),
    );
    speakNotes(20, [...'abcdefgh']);
    expect(getLabels(getLatestRows(code.getLog().events))).toEqual([
      'h',
      'Lidocaine',
      'Atropine',
      'Amiodarone',
      'Epinephrine',
    ]);
  });

  test('a voided event is in the log but not in the latest five', () => {
    undoLatestEntry(code.store);
    expect(getLogRows(code.getLog().events)).toHaveLength(1);
    expect(getLatestRows(code.getLog().events)).toEqual([]);
  });
});
