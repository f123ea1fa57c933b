import {combineLatest, map, type Observable} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';
import type {SpeechRecognizer} from '@services/SpeechRecognizer';
import type {SteadyClock} from './createSteadyClock';

/** Puts `fireAtMs` on the device clock, by which the system fires notifications. */
export function convertAlertTimes(
  alerts$: Observable<readonly Alert[]>,
  clock: SteadyClock,
): Observable<readonly Alert[]> {
  return combineLatest([alerts$, clock.offsetMs$]).pipe(
    map(([alerts, offsetMs]) =>
      alerts.map(alert => ({...alert, fireAtMs: alert.fireAtMs - offsetMs})),
    ),
  );
}

/** Puts the `endedAtMs` of each final result on `clock`. */
export function convertSpeechTimes(
  recognizer: SpeechRecognizer,
  clock: SteadyClock,
): SpeechRecognizer {
  return {
    start: (language, biasPhrases) => recognizer.start(language, biasPhrases),
    stop: () => recognizer.stop(),
    getModelStatus: language => recognizer.getModelStatus(language),
    downloadModel: language => recognizer.downloadModel(language),
    events$: recognizer.events$.pipe(
      map(event =>
        event.type === 'final'
          ? {...event, endedAtMs: clock.convertDeviceTime(event.endedAtMs)}
          : event,
      ),
    ),
  };
}
