import blockers from '@assets/voice/blockers.json';
import cues from '@assets/voice/cues.json';
import grammar from '@assets/voice/grammar.json';
import verbs from '@assets/voice/verbs.json';

export const MOODS = ['order', 'progress', 'completion'] as const;

/** The tags that a stage assigns, and no asset lists. */
const DERIVED_TAGS = [
  'unknown',
  // An unknown word with a capital, so probably a person.
  'name',
  // A number written in digits.
  'numeral',
  // A number that measures nothing: counting, a clock time, a ratio.
  'inertNumber',
  // The speaker corrected an earlier number or name to this one.
  'corrected',
  // The "in" of "in two minutes".
  'delay',
] as const;

export const PATTERNS_BY_TAG = {...grammar, ...blockers, ...cues};

/** A grammatical role of a phrase. docs/voice.md describes them. */
export type Tag =
  | keyof typeof PATTERNS_BY_TAG
  | keyof typeof verbs
  | (typeof MOODS)[number]
  | (typeof DERIVED_TAGS)[number];

/**
 * Every tag is present, so all instances share one object shape. Reading tags
 * is most of the parser's work, and is slow across many shapes without a JIT.
 */
export type Tags = Readonly<Record<Tag, boolean>>;

export const NO_TAGS = Object.fromEntries(
  [
    ...Object.keys({...PATTERNS_BY_TAG, ...verbs}),
    ...MOODS,
    ...DERIVED_TAGS,
  ].map(tag => [tag, false]),
) as Tags;

const extensionsByTags = new Map<Tags, Map<Tag, Tags>>();

function addTag(tags: Tags, tag: Tag): Tags {
  if (tags[tag]) {
    return tags;
  }
  const extensions = extensionsByTags.get(tags) ?? new Map<Tag, Tags>();
  const extended = extensions.get(tag) ?? {...tags, [tag]: true};
  extensionsByTags.set(tags, extensions.set(tag, extended));
  return extended;
}

/** Returns a shared instance, so that no copy is made per term. */
export function addTags(tags: Tags, added: readonly Tag[]): Tags {
  return added.reduce(addTag, tags);
}

export function createTags(...tags: Tag[]): Tags {
  return addTags(NO_TAGS, tags);
}
