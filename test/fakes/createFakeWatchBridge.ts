import {BehaviorSubject, Subject} from 'rxjs';

/** Records the messages sent to the watch, and injects the watch's messages. */
export function createFakeWatchBridge() {
  const sentMessages = [];
  return {
    linkState$: new BehaviorSubject('notPaired'),
    messages$: new Subject(),
    sentMessages,
    send: message => sentMessages.push(message),
  };
}
