import {BehaviorSubject} from 'rxjs';
import {createAppLifecycle} from '@adapters/createAppLifecycle';
import {createKeepAwake} from '@adapters/createKeepAwake';

test('counts the inactive state as foreground', () => {
  const addEventListener = jest.fn();
  const {isForeground$} = createAppLifecycle({
    currentState: 'active',
    addEventListener,
  });
  const values = [];
  isForeground$.subscribe(value => values.push(value));
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    addEventListener.mock.calls[0][1],
  );

  expect(values).toEqual([true, false, true]);
});

test('keeps the screen awake again after a return to the foreground', () => {
  const states = [];
  const isForeground$ = new BehaviorSubject(true);
  const keepAwake = createKeepAwake(
    {
      activateKeepAwakeAsync: async () => states.push(true),
      deactivateKeepAwake: async () => states.push(false),
    },
    {isForeground$},
  );
  keepAwake.setEnabled(true);
  isForeground$.next(false);
  isForeground$.next(true);
  keepAwake.setEnabled(false);

  expect(states).toEqual([false, true, false, true, false]);
});
