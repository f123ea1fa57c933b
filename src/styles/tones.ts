import type {ColorName} from './tokens';

/** A meaning that has a text color and a matching tinted background. */
export type Tone =
  | 'muted'
  | 'brand'
  | 'danger'
  | 'warning'
  | 'success'
  | 'info';

export function getTintColor(tone: Tone): ColorName {
  return tone === 'muted' ? 'raised' : `${tone}Tint`;
}

// Tailwind generates only the class names that appear literally in the source.
export const TINT_CLASS_NAMES: Record<Tone, string> = {
  muted: 'bg-raised',
  brand: 'bg-brandTint',
  danger: 'bg-dangerTint',
  warning: 'bg-warningTint',
  success: 'bg-successTint',
  info: 'bg-infoTint',
};
