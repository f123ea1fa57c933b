import {BehaviorSubject, map} from 'rxjs';
import {z} from 'zod';
import builtInPresetData from '@assets/drips/presets.json';
import {createCollection} from '@storage/createCollection';
import type {Repository} from '@storage/createRepository';
import {
  dripPresetSchema,
  type DripPreset,
  type DripPresetDetails,
} from '../types';

const BUILT_IN_PRESETS = z.array(dripPresetSchema).parse(builtInPresetData);

/** A user's preset, or an edit of a built-in one. A null `preset` hides the built-in one. */
const overrideSchema = z.object({
  id: z.string(),
  preset: dripPresetSchema.nullable(),
});

function mergePresets(
  overrides: readonly z.infer<typeof overrideSchema>[],
): DripPreset[] {
  const overriddenIds = new Set(overrides.map(override => override.id));
  return [
    ...BUILT_IN_PRESETS.filter(preset => !overriddenIds.has(preset.id)),
    ...overrides.flatMap(override => override.preset ?? []),
  ].sort((first, second) =>
    first.drug.toLowerCase() < second.drug.toLowerCase() ? -1 : 1,
  );
}

function isBuiltIn(presetId: string): boolean {
  return BUILT_IN_PRESETS.some(preset => preset.id === presetId);
}

type Dependencies = {repository: Repository; createId: () => string};

export type DripPresetStore = ReturnType<typeof createDripPresetStore>;

export function createDripPresetStore({repository, createId}: Dependencies) {
  const overrides = createCollection(repository, 'dripPresets', overrideSchema);
  const presets$ = new BehaviorSubject<readonly DripPreset[]>([]);
  overrides.items$.pipe(map(mergePresets)).subscribe(presets$);

  return {
    /** In alphabetical order. */
    presets$,

    /** Replaces the preset with `id`, or adds one. */
    savePreset(details: DripPresetDetails, id = createId()) {
      overrides.saveItem({id, preset: {...details, id}});
    },

    removePreset(id: string) {
      if (isBuiltIn(id)) {
        overrides.saveItem({id, preset: null});
      } else {
        overrides.removeItem(id);
      }
    },

    /** Reverts every edited or removed built-in preset, and keeps the user's own. */
    restoreBuiltInPresets() {
      overrides.items$.value
        .filter(({id}) => isBuiltIn(id))
        .forEach(({id}) => overrides.removeItem(id));
    },
  };
}
