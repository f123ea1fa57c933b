import type {StoredEvent} from '../types';

export const INDEX_KEY = 'codes/index';
export const INDEX_ENTRY_PREFIX = 'codes/entry/';
export const CODE_PREFIX = 'code/';
export const CODE_SUFFIX = '/record';

export function getIndexEntryKey(codeSequence: number): string {
  return INDEX_ENTRY_PREFIX + codeSequence;
}

export function getCodeKey(codeId: string): string {
  return CODE_PREFIX + codeId + CODE_SUFFIX;
}

export function getCountsKey(codeId: string): string {
  return `${CODE_PREFIX}${codeId}/counts`;
}

export function getProcedureTimersKey(codeId: string): string {
  return `${CODE_PREFIX}${codeId}/procedureTimers`;
}

export function getEventKey({
  codeId,
  sequence,
}: Pick<StoredEvent, 'codeId' | 'sequence'>): string {
  return `${CODE_PREFIX}${codeId}/event/${sequence}`;
}
