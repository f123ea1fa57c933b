import {saveNoteText} from '@modules/voice/helpers/saveNoteText';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startVoiceCode} from './startVoiceCode';

function editVoiceNote(text) {
  const code = startVoiceCode([20, 'patient looks pale']);
  const [note] = code.getLiveEvents('note');
  code.advanceTo(300);
  return {code, result: saveNoteText(code.store, {noteId: note.id, text})};
}

test('a note edited to a match becomes the event at the time of the note', () => {
  const {code} = editVoiceNote('epi');
  expect(code.getLiveEvents('note')).toEqual([]);
  expect(code.getLiveEvents('drug')).toMatchObject([
    {
      label: 'Epinephrine',
      source: 'noteConversion',
      detail: 'epi',
      occurredAt: {epochMs: getTimeMs(20)},
    },
  ]);
});

test('undoing a conversion restores the note', () => {
  const {code, result} = editVoiceNote('epi 1 mg and amio 300 given');
  code.store.undoEvent(result.value.events[0].id);
  expect(code.getLiveEvents('drug')).toEqual([]);
  expect(code.getDescriptions('note')).toEqual(['epi 1 mg and amio 300 given']);
});

test.each(['No epi given, IV lost', 'happy given', 'scratch that'])(
  '"%s" stays a note',
  text => {
    const {code, result} = editVoiceNote(text);
    expect(result.value.isConverted).toBe(false);
    expect(code.getDescriptions('note')).toEqual([text]);
  },
);

test('a new note converts without merging into a recent dose', () => {
  const code = startVoiceCode([20, 'epi is in']);
  saveNoteText(code.store, {text: 'epi given'});
  expect(code.getLiveEvents('drug')).toHaveLength(2);
});

test('a back-charted note outside the code is rejected', () => {
  const code = startVoiceCode();
  const input = {text: 'epi', source: 'backchart', occurredAtMs: getTimeMs(60)};
  expect(saveNoteText(code.store, input)).toHaveProperty('error');
  expect(code.getLiveEvents()).toHaveLength(1);
});
