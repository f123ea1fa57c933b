import type {DoseUnit} from '@modules/catalog/types';
import type {
  EventContent,
  MentionCues,
  MentionKind,
} from '@modules/codes/eventContent';

/** Character offsets; `end` is exclusive. */
export type TextRange = {start: number; end: number};

/** `unit` is null for a bare number, which takes the drug's usual unit. */
export type SpokenDose = {value: number; unit: DoseUnit | 'J' | null};

export type RecordCommand = {
  kind: 'record';
  content: EventContent;
  cues: MentionCues;
  /** Set if the speaker said that this replaces an earlier name or number. */
  corrects?: 'name' | 'quantity';
  /** "Was given" and "has been given" may tell of a dose that is already logged. */
  isPastTense?: boolean;
};

export type VoiceCommand =
  | RecordCommand
  /** "Scratch that"; `content` is set if it names its object: "scratch that epi". */
  | {kind: 'scratch'; content?: EventContent}
  /** "Hold the epi", "don't shock". */
  | {kind: 'cancelOrder'; content: EventContent; cues: MentionCues}
  /** A number without its drug: "300 milligrams", "no, three hundred". */
  | {
      kind: 'dose';
      dose: SpokenDose;
      isCorrection: boolean;
      /** No unit, verb or "of" shows that the number is a dose. */
      isBareNumber: boolean;
      mentionKind: MentionKind;
    }
  /** A completion that never adds an event: "it's in" or, with `content`, "epi's already in". */
  | {kind: 'complete'; content?: EventContent}
  | {kind: 'lostPulse'}
  /** `energyJ` is null if the charge was dumped. */
  | {kind: 'charge'; energyJ: number | null}
  /** `label` is null if the timer was not named. */
  | {kind: 'timer'; action: 'start' | 'stop'; label: string | null}
  /** Part of the text is clinical and no other command carries it. */
  | {kind: 'keepNote'};

export type ParsedTranscript = {
  /** The input with mishearings corrected. */
  text: string;
  /** The recognized terms in `text`, in order and without overlap. */
  highlights: TextRange[];
  /** Every drug that the text names, logged or not. One outside the catalog is `otherDrug`. */
  drugIds: string[];
  /** The drugs that the text asks about. */
  questionedDrugIds: string[];
  /** In spoken order. Empty if the text is a note. */
  commands: VoiceCommand[];
};

export type CommandOfKind<Kind> = Extract<VoiceCommand, {kind: Kind}>;
