import escapeHtml from 'escape-html';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {CodeSummary} from '../../types';
import {getSheetSections} from './getSheetSections';
import {paginateSheet} from './paginateSheet';
import {SHEET_STYLES} from './sheetStyles';

const text = messages.debrief.summary;

/** The self-contained HTML that the device prints to a US Letter PDF. */
export function formatCodeSheet(summary: CodeSummary): string {
  const title = escapeHtml(text.title);
  const startLabel = escapeHtml(summary.startLabel);
  const pages = paginateSheet(getSheetSections(summary)).map(
    (content, index, {length: count}) => {
      const pageLabel = formatMessage(text.page, {number: index + 1, count});
      return `<section class="page">
<header>
<div><h1>${title}</h1>${startLabel}</div>
<div class="patient">${escapeHtml(text.patient)}</div>
<div>${escapeHtml(pageLabel)}</div>
</header>
${content}
</section>`;
    },
  );
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${title} ${startLabel}</title>
<style>${SHEET_STYLES}</style>
</head>
<body>${pages.join('\n')}</body>
</html>`;
}
