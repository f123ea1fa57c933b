import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {
  CELL_PADDING_X,
  CONTENT_HEIGHT,
  FONT_SIZE,
  LINE_HEIGHT,
  ROW_SPACING,
  TITLE_HEIGHT,
} from './sheetDimensions';
import {
  renderRow,
  renderSignatures,
  renderTimeline,
  renderTitle,
  type Block,
} from './sheetMarkup';
import {splitIntoLines} from './splitIntoLines';
import type {SheetColumn, SheetRow, SheetSection, SheetTable} from './types';

const text = messages.debrief.summary;

/** A row of at most this many lines is never split, and a split leaves at least this many behind. */
const MIN_FRAGMENT_LINE_COUNT = 6;
const BOLD_WIDTH_RATIO = 1.1;

function getRowHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + ROW_SPACING;
}

function splitCells({style, cells}: SheetRow, columns: readonly SheetColumn[]) {
  const emWidth = FONT_SIZE * (style === 'emphasized' ? BOLD_WIDTH_RATIO : 1);
  return columns.map(({width}, index) =>
    splitIntoLines(cells[index] ?? '', (width - 2 * CELL_PADDING_X) / emWidth),
  );
}

function hasColumnTitles({columns}: SheetTable): boolean {
  return columns.some(column => column.title !== '');
}

function renderTableHead(table: SheetTable, title: string): Block {
  if (!hasColumnTitles(table)) {
    return {html: renderTitle(title), height: TITLE_HEIGHT};
  }
  const titles = table.columns.map(column => column.title);
  return {
    html: renderTitle(title) + renderRow('columns', table.columns, titles),
    height: TITLE_HEIGHT + getRowHeight(1),
  };
}

/**
 * Returns the HTML of each page. The phone's print engines have no page-margin
 * boxes and no page counter, so numbering the pages requires breaking them here.
 */
export function paginateSheet(sections: readonly SheetSection[]): string[] {
  let page: string[] = [];
  let freeHeight = CONTENT_HEIGHT;
  const pages = [page];

  /** Starts a page if the current one lacks `height`, and returns whether it did. */
  function reserveHeight(height: number): boolean {
    if (height <= freeHeight) {
      return false;
    }
    page = [];
    pages.push(page);
    freeHeight = CONTENT_HEIGHT;
    return true;
  }

  function appendBlock({html, height}: Block) {
    page.push(html);
    freeHeight -= height;
  }

  function appendFigure(title: string, {html, height}: Block) {
    reserveHeight(TITLE_HEIGHT + height);
    appendBlock({
      html: renderTitle(title) + html,
      height: TITLE_HEIGHT + height,
    });
  }

  function appendRow(table: SheetTable, row: SheetRow, className: string) {
    const cellLines = splitCells(row, table.columns);
    const lineCount = Math.max(1, ...cellLines.map(lines => lines.length));
    let startIndex = 0;
    while (startIndex < lineCount) {
      const minLineCount = Math.min(
        lineCount - startIndex,
        MIN_FRAGMENT_LINE_COUNT,
      );
      if (reserveHeight(getRowHeight(minLineCount))) {
        const title = formatMessage(text.continued, {title: table.title});
        appendBlock(renderTableHead(table, title));
      }
      const endIndex = Math.min(
        lineCount,
        startIndex + Math.floor((freeHeight - ROW_SPACING) / LINE_HEIGHT),
      );
      const cells = cellLines.map(lines =>
        lines.slice(startIndex, endIndex).join(''),
      );
      if (startIndex > 0 && cells[0] === '') {
        cells[0] = text.rowContinued;
      }
      appendBlock({
        html: renderRow(className, table.columns, cells),
        height: getRowHeight(endIndex - startIndex),
      });
      startIndex = endIndex;
    }
  }

  function appendTable(table: SheetTable) {
    const head = renderTableHead(table, table.title);
    reserveHeight(head.height + getRowHeight(MIN_FRAGMENT_LINE_COUNT));
    appendBlock(head);
    const isFieldTable = !hasColumnTitles(table);
    table.rows.forEach(row =>
      appendRow(table, row, isFieldTable ? 'fields' : row.style),
    );
  }

  for (const section of sections) {
    if (section.kind === 'table') {
      appendTable(section);
    } else if (section.kind === 'timeline') {
      appendFigure(section.title, renderTimeline(section.timeline));
    } else {
      const {title, roles, notices} = section;
      appendFigure(title, renderSignatures(roles, notices));
    }
  }
  return pages.map(blocks => blocks.join('\n'));
}
