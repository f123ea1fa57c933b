import {messages} from '@locales/messages';
import type {Sharing} from '@services/Sharing';
import type {CodeSummary, ExportFormat} from '../../types';
import {formatCodeSheet} from '../codeSheet/formatCodeSheet';
import {formatCsv} from './formatCsv';
import {formatTextSummary} from './formatTextSummary';

/** Resolves when the user shares or cancels. */
export function shareSummary(
  sharing: Sharing,
  summary: CodeSummary,
  format: ExportFormat,
): Promise<void> {
  const {fileName, startLabel} = summary;
  switch (format) {
    case 'text':
      return sharing.shareText({
        title: `${messages.debrief.summary.title} ${startLabel}`,
        text: formatTextSummary(summary),
      });
    case 'pdf':
      return sharing.sharePdf({fileName, html: formatCodeSheet(summary)});
    case 'csv':
      return sharing.shareCsv({fileName, csv: formatCsv(summary)});
  }
}
