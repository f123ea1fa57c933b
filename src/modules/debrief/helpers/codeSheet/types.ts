import type {Timeline} from '../../types';

/** `width` is in CSS pixels and includes the cell's padding. */
export type SheetColumn = {title: string; width: number};

export type RowStyle = 'plain' | 'emphasized' | 'voided' | 'date';
export type SheetRow = {style: RowStyle; cells: string[]};

/** A table whose columns have no titles prints no header row. */
export type SheetTable = {
  kind: 'table';
  title: string;
  columns: readonly SheetColumn[];
  rows: SheetRow[];
};

export type SheetSection =
  | SheetTable
  | {kind: 'timeline'; title: string; timeline: Timeline}
  | {kind: 'signatures'; title: string; roles: string[]; notices: string[]};
