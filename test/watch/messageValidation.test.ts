import fc from 'fast-check';
import {createLinkedDevices} from './createLinkedDevices';

let devices;
let logStore;
let validRequest;

beforeEach(() => {
  devices = createLinkedDevices();
  logStore = devices.startCode();
  devices.watch.tapAction('epinephrine');
  validRequest = JSON.parse(devices.messagesToPhone.pop());
});

const encodeRequest = changes => JSON.stringify({...validRequest, ...changes});
const encodeEvent = changes =>
  encodeRequest({events: [{...validRequest.events[0], ...changes}]});

/** Returns true if the phone changed the log or answered. */
function injectMessage(text) {
  const previousLog = logStore.log$.value;
  devices.services.watchBridge.messages$.next(text);
  return (
    logStore.log$.value !== previousLog || devices.messagesToWatch.length > 0
  );
}

test.each([
  ['a newer version', () => encodeRequest({version: 2})],
  ['no version', () => encodeRequest({version: undefined})],
  ['another type', () => encodeRequest({type: 'state'})],
  ['truncated JSON', () => encodeRequest({}).slice(0, -5)],
  ['an oversized body', () => encodeRequest({padding: 'x'.repeat(40_000)})],
  [
    '51 events',
    () => encodeRequest({events: Array(51).fill(validRequest.events[0])}),
  ],
  ['an unknown action', () => encodeEvent({action: 'amiodarone'})],
  ['an empty id', () => encodeEvent({id: ''})],
  ['a path as codeId', () => encodeEvent({codeId: 'id-1/event/0'})],
  ['a time as text', () => encodeEvent({occurredAt: '10:00'})],
  ['a negative time', () => encodeEvent({occurredAt: -1})],
  ['a time beyond any date', () => encodeEvent({occurredAt: 9e15})],
])(
  'the phone ignores a request with %s, and accepts the next',
  (_name, encode) => {
    expect(injectMessage(encode())).toBe(false);
    expect(injectMessage(encodeRequest({}))).toBe(true);
  },
);

test('the phone ignores arbitrary text and JSON', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), text => {
      expect(injectMessage(text)).toBe(false);
    }),
  );
});

test('the watch ignores an acknowledgement from a newer version', () => {
  injectMessage(encodeRequest({}));
  const reply = JSON.parse(devices.messagesToWatch.pop());
  devices.watch.receiveMessage(JSON.stringify({...reply, version: 2}));
  expect(reply.acknowledgedIds).toEqual(['tap-1']);
  expect(devices.watch.state$.value.queue).toHaveLength(1);
});
