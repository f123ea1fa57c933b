import escapeHtml from 'escape-html';
import fc from 'fast-check';
import {parse} from 'papaparse';
import {
  createDrugContent,
  createNamedProcedureContent,
  createNoteContent,
} from '@modules/codes/helpers/createContent';
import {formatCodeSheet} from '@modules/debrief/helpers/codeSheet/formatCodeSheet';
import {splitIntoLines} from '@modules/debrief/helpers/codeSheet/splitIntoLines';
import {formatCsv} from '@modules/debrief/helpers/export/formatCsv';
import {formatTextSummary} from '@modules/debrief/helpers/export/formatTextSummary';
import {applyCodeAction, codeActionArbitrary} from '../factories/codeActions';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {createLongCode} from './createLongCode';
import {endCodeAt, EPINEPHRINE, getSummary, shockVf} from './scriptedCodes';

const getText = code => formatTextSummary(getSummary(code));
const getHtml = code => formatCodeSheet(getSummary(code));
const parseCsv = code =>
  parse(formatCsv(getSummary(code)), {header: true}).data;

/** Has a default dose, an unconfirmed order, an edit, a voided event and a late entry. */
function createMarkedCode() {
  const code = startTestCode();
  shockVf(code, 82, 91);
  code.longPressDrug(100, 'epinephrine');
  code.speakEvent(130, createDrugContent('amiodarone', {dose: 300}), 'order');
  const lidocaine = createDrugContent('lidocaine', {dose: 100});
  const {id} = code.tapEvent(160, lidocaine).event;
  code.advanceTo(170);
  code.store.editEvent(id, {
    content: {...lidocaine, dose: 50},
    occurredAtMs: getTimeMs(150),
  });
  code.store.voidEvent(code.tapEvent(300, EPINEPHRINE).event.id);
  endCodeAt(code, 400, 'transferred');
  code.store.backChartEvent(createNoteContent('Pads on'), getTimeMs(20));
  code.store.updateDetails({location: 'ICU 4', isWitnessed: false});
  return code;
}

function createCodeWithNote(text) {
  const code = startTestCode();
  code.tapEvent(10, createNoteContent(text));
  return code;
}

describe('text', () => {
  test('has the details, totals, times to the second and every mark', () => {
    expect(getText(createMarkedCode())).toBe(`CODE RECORD
Started: 2027-01-07 10:00:00
Ended: 2027-01-07 10:06:40
Duration: 6:40
Outcome: Transferred
Initial rhythm: VF
Location: ICU 4
Witnessed: No

TOTALS
Defibrillation: 1 shock
Epinephrine: 1 dose, 1 mg
Lidocaine: 1 dose, 50 mg
Amiodarone (ordered, not confirmed): 1 dose, 300 mg

EVENTS
2027-01-07
10:00:00 (+00:00) Compressions started
10:00:20 (+00:20) Note: Pads on [Late entry]
    Added 10:06:40
10:01:22 (+01:22) Pulse check
10:01:24 (+01:24) VF
10:01:31 (+01:31) Shock 1 - 200 J
10:01:31 (+01:31) Compressions started [Automatic]
10:01:40 (+01:40) Epinephrine 1 mg [Default dose]
10:02:10 (+02:10) Amiodarone 300 mg [Ordered, not confirmed]
10:02:30 (+02:30) Lidocaine 50 mg [Edited]
    Changed 10:02:50, was Lidocaine 100 mg at 10:02:40
10:05:00 (+05:00) [Entered in error] Epinephrine 1 mg
    Struck out 10:05:00

1 marked entry has not been checked.
Exported from Resuscribe, 2027-01-07 10:06:40.`);
  });

  test('is ASCII for any code without typed text', () => {
    fc.assert(
      fc.property(fc.array(codeActionArbitrary, {maxLength: 30}), actions => {
        const code = startTestCode();
        actions.forEach(action => applyCodeAction(code, action));
        expect(getText(code)).toMatch(/^[\n -~]+$/);
      }),
      {numRuns: 50},
    );
  });

  test('keeps typed text unchanged', () => {
    const note = 'José’s temp · 35 °C\n{time} $& “cold”';
    expect(getText(createCodeWithNote(note))).toContain(note);
  });

  test('gives the new date after midnight', () => {
    const code = startTestCode();
    code.tapEvent(14 * 3600 + 5, EPINEPHRINE);
    expect(getText(code)).toContain('2027-01-08\n00:00:05 (+14:00:05) Epi');
  });

  test('says that an active code is in progress', () => {
    expect(getText(startTestCode())).toContain('Outcome: In progress');
  });
});

describe('CSV', () => {
  test('starts with a byte order mark and ends lines with CRLF', () => {
    expect(formatCsv(getSummary(startTestCode()))).toMatch(
      /^\uFEFFDate,Time,.*Remarks\r\n2027/,
    );
  });

  test('has an amount only for a dose that was given', () => {
    const drugRecords = parseCsv(createMarkedCode()).filter(
      ({Type}) => Type === 'Drug',
    );
    expect(
      drugRecords.map(record => [record['Amount given'], record.Marks]),
    ).toEqual([
      ['1', 'Default dose'],
      ['', 'Ordered, not confirmed'],
      ['50', 'Edited'],
      ['', 'Entered in error'],
    ]);
  });

  test.each(['=1+1', '-2+3\n=4', ' @SUM(A1)', '1/2', '007', 'a,"b"\r\nc'])(
    'keeps typed %j as text in one cell',
    text => {
      const code = createCodeWithNote(text);
      code.tapEvent(20, createNamedProcedureContent(text));
      code.store.updateDetails({location: text});
      expect(parseCsv(code).map(record => record.Event)).toEqual(
        expect.arrayContaining([
          `Note: ${text}`,
          `Procedure: ${text}`,
          `Location: ${text}`,
        ]),
      );
    },
  );

  test('escapes a multiline formula in any other cell', () => {
    const summary = {...getSummary(startTestCode()), notices: ['=1+1\n']};
    expect(formatCsv(summary)).toContain(`"'=1+1\n"`);
  });
});

describe('code sheet', () => {
  test.each([
    'Late entry',
    'Default dose',
    'Ordered, not confirmed',
    'was Lidocaine 100 mg',
    'Entered in error',
    'estimated from the log',
    'Team leader, signature',
    '<svg role="img"',
  ])('contains %s', expected => {
    expect(getHtml(createMarkedCode())).toContain(expected);
  });

  test('escapes typed text', () => {
    const markup = '<img src=x> & "quoted"';
    const code = createCodeWithNote(markup);
    code.store.updateDetails({location: markup, recorder: markup});
    const html = getHtml(code);
    expect(html).not.toContain('<img');
    expect(html.split(escapeHtml(markup))).toHaveLength(4);
  });

  test('numbers each page and prints each event once', () => {
    const html = getHtml(createLongCode(300));
    const pageCount = html.match(/class="page"/g).length;
    expect(html.match(/Page \d+ of \d+/g)).toEqual(
      Array.from(
        {length: pageCount},
        (_, index) => `Page ${index + 1} of ${pageCount}`,
      ),
    );
    expect(html.match(/>\+[\d:]+</g)).toHaveLength(300);
  });

  test('continues a note over several pages without losing a word', () => {
    const words = Array.from({length: 2000}, (_, index) => `word${index}`);
    const html = getHtml(createCodeWithNote(words.join(' ')));
    expect(html.match(/word\d+/g)).toEqual(words);
    expect(html).toContain('Page 5 of');
  });

  test('the estimated lines of any text concatenate to it', () => {
    const textArbitrary = fc.oneof(
      fc.string({unit: 'binary', maxLength: 200}),
      fc.string({unit: fc.constantFrom('W', 'i', ' ', '\n'), size: 'large'}),
    );
    fc.assert(
      fc.property(
        textArbitrary,
        fc.integer({min: 1, max: 30}),
        (text, widthEm) => {
          expect(splitIntoLines(text, widthEm).join('')).toBe(text);
        },
      ),
    );
  });
});

describe.each([
  ['text', formatTextSummary],
  ['code sheet', formatCodeSheet],
  ['CSV', formatCsv],
])('room talk in the %s', (_name, formatSummary) => {
  const ROOM_TALK = 'call the Doe family';

  function createCodeWithVoiceNote() {
    const code = startTestCode();
    const {id} = code.store.recordEvent({
      content: createNoteContent(ROOM_TALK),
      source: 'voice',
      rawTranscript: ROOM_TALK,
    }).event;
    const exportCode = includesNotes =>
      formatSummary(getSummary(code, includesNotes));
    return {store: code.store, id, exportCode};
  }

  test('is omitted and counted', () => {
    const output = createCodeWithVoiceNote().exportCode(false);
    expect(output).not.toContain('Doe');
    expect(output).toContain('1 unchecked voice note omitted.');
  });

  test('is included on request', () => {
    expect(createCodeWithVoiceNote().exportCode(true)).toContain(ROOM_TALK);
  });

  test('is included once kept', () => {
    const {store, id, exportCode} = createCodeWithVoiceNote();
    store.keepNote(id);
    expect(exportCode(false)).toContain(ROOM_TALK);
  });

  test('is never included once discarded', () => {
    const {store, id, exportCode} = createCodeWithVoiceNote();
    store.voidEvent(id);
    expect(exportCode(true)).not.toContain('Doe');
  });

  test('does not return as the earlier text of an edited note', () => {
    const {store, id, exportCode} = createCodeWithVoiceNote();
    store.editEvent(id, {content: createNoteContent('Family called')});
    expect(exportCode(true)).toContain('Family called');
    expect(exportCode(true)).not.toContain('Doe');
  });

  test('does not return through a converted note', () => {
    const {store, id, exportCode} = createCodeWithVoiceNote();
    store.convertNote(id, 'epi by IO', [{content: EPINEPHRINE}]);
    expect(exportCode(true)).toContain('From the note: epi by IO');
    expect(exportCode(true)).not.toContain('Doe');
  });

  test("does not appear as a clinical event's transcript", () => {
    const code = startTestCode();
    code.store.recordEvent({
      content: EPINEPHRINE,
      source: 'voice',
      rawTranscript: `epi is in ${ROOM_TALK}`,
    });
    expect(formatSummary(getSummary(code, true))).not.toContain('Doe');
  });
});
