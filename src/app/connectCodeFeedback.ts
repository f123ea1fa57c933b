import {distinctUntilChanged, map, type Subscription} from 'rxjs';
import type {CodeStore} from '@modules/codes/observables/createCodeStore';
import type {RecordedEvent} from '@modules/codes/types';
import type {HapticPattern} from '@services/Haptics';
import type {Services} from '@services/Services';

/** Room talk and gaps give no haptic, so that one always means "this was charted". */
function getHapticPattern({
  event,
  source,
}: RecordedEvent): HapticPattern | null {
  if (
    event.type === 'voiceGap' ||
    (event.type === 'note' && source === 'voice')
  ) {
    return null;
  }
  return event.type === 'shock' ? 'shock' : 'confirmation';
}

/** Keeps the screen awake during a code, and confirms each logged event with a haptic. */
export function connectCodeFeedback(
  {haptics, keepAwake}: Services,
  codeStore: CodeStore,
): Subscription {
  const subscription = codeStore.activeCode$
    .pipe(
      map(code => code !== null),
      distinctUntilChanged(),
    )
    .subscribe(isActive => keepAwake.setEnabled(isActive));

  subscription.add(
    codeStore.recordedEvents$
      .pipe(map(getHapticPattern))
      .subscribe(pattern => pattern && haptics.play(pattern)),
  );
  return subscription;
}
