import {useController, useFormContext} from 'react-hook-form';
import {PillTabs} from '@components/PillTabs';
import {messages} from '@locales/messages';
import type {EntryMode} from '../types';

const TABS = [
  {value: 'dose', label: messages.drips.byDose},
  {value: 'rate', label: messages.drips.byRate},
] as const;

/** Selects the enclosing form's `entryMode`. */
export function EntryModeTabs() {
  const {control} = useFormContext<{entryMode: EntryMode}>();
  const {field} = useController({control, name: 'entryMode'});
  return <PillTabs tabs={TABS} value={field.value} onChange={field.onChange} />;
}
