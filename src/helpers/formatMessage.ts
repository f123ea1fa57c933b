import {formatNumber} from './formatNumber';

/** Replaces each `{name}` in a locale message with `values[name]`. */
export function formatMessage(
  template: string,
  values: Readonly<Record<string, string | number>>,
): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );
}

/** Selects the singular or plural message and replaces its `{count}`. */
export function formatCount(
  templates: {one: string; other: string},
  count: number,
): string {
  return formatMessage(count === 1 ? templates.one : templates.other, {
    count: formatNumber(count),
  });
}
