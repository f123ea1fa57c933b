import {
  BehaviorSubject,
  combineLatest,
  distinctUntilChanged,
  filter,
  type Subscription,
} from 'rxjs';
import type {SoundPlayer} from '@services/SoundPlayer';
import type {CodeStore} from './createCodeStore';

type Dependencies = {soundPlayer: SoundPlayer; codeStore: CodeStore};

export type Metronome = ReturnType<typeof createMetronome>;

/** Plays the beat while it is enabled and compressions are running. Each code starts with it disabled. */
export function createMetronome({soundPlayer, codeStore}: Dependencies) {
  const isEnabled$ = new BehaviorSubject(false);

  function connectMetronome(): Subscription {
    const subscription = combineLatest(
      [isEnabled$, codeStore.activeLog$],
      (isEnabled, log) =>
        isEnabled && log?.state.compressions.status === 'running',
    )
      .pipe(distinctUntilChanged())
      .subscribe(isPlaying =>
        isPlaying ? soundPlayer.startMetronome() : soundPlayer.stopMetronome(),
      );

    subscription.add(
      codeStore.activeCode$
        .pipe(filter(code => code === null))
        .subscribe(() => isEnabled$.next(false)),
    );
    subscription.add(() => soundPlayer.stopMetronome());
    return subscription;
  }

  return {isEnabled$, connectMetronome};
}
