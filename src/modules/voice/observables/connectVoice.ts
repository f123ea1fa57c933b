import {combineLatest, distinctUntilChanged, map, Subscription} from 'rxjs';
import type {CodeStore} from '@modules/codes/observables/createCodeStore';
import type {SettingsStore} from '@modules/settings/observables/createSettingsStore';
import type {AppLifecycle} from '@services/AppLifecycle';
import {createTranscriptHandler} from './createTranscriptHandler';
import type {VoiceSession} from './createVoiceSession';

type Dependencies = {
  appLifecycle: AppLifecycle;
  codeStore: CodeStore;
  settingsStore: SettingsStore;
  voiceSession: VoiceSession;
};

/** Listens for as long as a code is active, on any screen, and logs each final result. */
export function connectVoice({
  appLifecycle,
  codeStore,
  settingsStore,
  voiceSession,
}: Dependencies): Subscription {
  const {settings$} = settingsStore;
  const {isMicrophoneOn$} = voiceSession;
  const handleTranscript = createTranscriptHandler({codeStore});

  const shouldStartListening$ = combineLatest([
    codeStore.activeCode$,
    settings$,
  ]).pipe(
    map(([code, settings]) => code !== null && settings.isVoiceEnabled),
    distinctUntilChanged(),
  );
  // Neither platform lets a background app use the recognizer.
  const listeningLanguage$ = combineLatest([
    isMicrophoneOn$,
    appLifecycle.isForeground$,
    settings$,
  ]).pipe(
    map(([isOn, isForeground, settings]) =>
      isOn && isForeground ? settings.speechLanguage : null,
    ),
    distinctUntilChanged(),
  );

  // Teardown runs in this order, so a pending utterance is still logged.
  const subscription = new Subscription(voiceSession.stopListening);
  subscription.add(
    voiceSession.finalResults$.subscribe(({text, endedAtMs}) => {
      const isLogged =
        handleTranscript(text, endedAtMs)?.hasClinicalEffect ?? false;
      voiceSession.transcript$.next({text, isLogged});
    }),
  );
  subscription.add(
    shouldStartListening$.subscribe(isOn => isMicrophoneOn$.next(isOn)),
  );
  subscription.add(
    listeningLanguage$.subscribe(language =>
      language === null
        ? voiceSession.stopListening()
        : voiceSession.startListening(language),
    ),
  );
  return subscription;
}
