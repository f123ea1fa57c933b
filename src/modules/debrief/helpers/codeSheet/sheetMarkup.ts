import escapeHtml from 'escape-html';
import {messages} from '@locales/messages';
import {COLORS} from '@styles/tokens';
import type {Timeline} from '../../types';
import {describeTimeline} from '../describeTimeline';
import {layOutTimeline, TIMELINE_FONT_SIZE} from '../layOutTimeline';
import {
  CELL_PADDING_X,
  CONTENT_WIDTH,
  LINE_HEIGHT,
  SIGNATURE_HEIGHT,
} from './sheetDimensions';
import type {SheetColumn} from './types';

const {signatureTime} = messages.debrief.summary;

export type Block = {html: string; height: number};

export function renderTitle(title: string): string {
  return `<h2>${escapeHtml(title)}</h2>`;
}

export function renderRow(
  className: string,
  columns: readonly SheetColumn[],
  cells: readonly string[],
): string {
  const cellsHtml = columns.map(
    ({width}, index) =>
      `<div style="width:${width}px">${escapeHtml(cells[index] ?? '')}</div>`,
  );
  return `<div class="row ${className}">${cellsHtml.join('')}</div>`;
}

export function renderTimeline(timeline: Timeline): Block {
  const colors = COLORS.light;
  const width = CONTENT_WIDTH - 2 * CELL_PADDING_X;
  const {height, shapes, labels} = layOutTimeline(timeline, width);
  const paths = shapes.map(({path, color, isOutlined}) =>
    isOutlined
      ? `<path d="${path}" fill="${colors.surface}" stroke="${colors[color]}" stroke-width="1.5"/>`
      : `<path d="${path}" fill="${colors[color]}"/>`,
  );
  const texts = labels.map(
    ({text, x, y, anchor, color}) =>
      `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${colors[color]}">` +
      `${escapeHtml(text)}</text>`,
  );
  const description = escapeHtml(describeTimeline(timeline));
  return {
    height,
    html:
      `<svg role="img" aria-label="${description}" width="${width}" height="${height}" ` +
      `font-size="${TIMELINE_FONT_SIZE}" style="margin:auto">` +
      `${paths.join('')}${texts.join('')}</svg>`,
  };
}

/** Each notice is our own text and fits one line. */
export function renderSignatures(
  roles: readonly string[],
  notices: readonly string[],
): Block {
  const fields = roles
    .flatMap(role => [role, signatureTime])
    .map(label => `<div>${escapeHtml(label)}</div>`)
    .join('');
  const paragraphs = notices
    .map(notice => `<p class="notice">${escapeHtml(notice)}</p>`)
    .join('');
  return {
    height: SIGNATURE_HEIGHT + notices.length * LINE_HEIGHT,
    html: `<div class="signatures">${fields}</div>${paragraphs}`,
  };
}
