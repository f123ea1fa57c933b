import {z} from 'zod';

/** The languages that the voice vocabulary covers. */
export const SPEECH_LANGUAGES = [
  'en-US',
  'en-GB',
  'en-CA',
  'en-AU',
  'en-IE',
  'en-IN',
] as const;
export type SpeechLanguage = (typeof SPEECH_LANGUAGES)[number];

export const EPINEPHRINE_INTERVALS_MIN = [3, 4, 5] as const;

export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** Overrides of the catalog's `defaultDoses`, by drug id. */
  defaultDoses: z.record(z.string(), z.array(z.number().positive())),
  epinephrineIntervalMin: z.literal(EPINEPHRINE_INTERVALS_MIN),
  isVoiceEnabled: z.boolean(),
  speechLanguage: z.enum(SPEECH_LANGUAGES),
  /** How long before a bag runs out its alert fires. */
  bagWarningMin: z.number().positive(),
  /** The CRRT pull per kg above which the result warns. */
  crrtPullLimitMlKgH: z.number().positive(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  defaultDoses: {},
  epinephrineIntervalMin: 4,
  isVoiceEnabled: true,
  speechLanguage: 'en-US',
  bagWarningMin: 30,
  crrtPullLimitMlKgH: 1.75,
};
