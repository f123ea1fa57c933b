import {
  CELL_PADDING_X,
  CELL_PADDING_Y,
  CONTENT_WIDTH,
  FONT_SIZE,
  LINE_HEIGHT,
  PAGE_HEADER_HEIGHT,
  PAGE_PADDING_TOP,
  SIGNATURE_HEIGHT,
  TITLE_HEIGHT,
} from './sheetDimensions';

/**
 * No box that holds text from the log has a fixed height or hides overflow, so
 * a page that outgrows its estimate continues on another sheet and loses nothing.
 */
export const SHEET_STYLES = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body { color: #111014; font: ${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Arial, Roboto, sans-serif; }
.page { box-sizing: content-box; width: ${CONTENT_WIDTH}px; margin: 0 auto; padding: ${PAGE_PADDING_TOP}px 24px 0; }
.page + .page { page-break-before: always; }
header { display: flex; align-items: flex-end; height: ${PAGE_HEADER_HEIGHT}px; padding-bottom: 6px; border-bottom: 2px solid; }
header h1 { font-size: 20px; line-height: 26px; }
header .patient { flex: 1; margin: 0 32px; height: 42px; padding: 2px 6px; border: 1px dashed #8A8796; color: #5B5966; font-size: 10px; }
h2 { height: ${TITLE_HEIGHT}px; padding: 10px ${CELL_PADDING_X}px 0; font-size: 14px; }
svg { display: block; }
.row { display: flex; border-top: 1px solid #DEDBE6; page-break-inside: avoid; }
.row > div { flex: none; padding: ${CELL_PADDING_Y}px ${CELL_PADDING_X}px; white-space: pre-wrap; overflow-wrap: break-word; }
.fields > :nth-child(odd), .notice { color: #5B5966; }
.columns, .date { background: #E9E7EF; font-weight: bold; }
.emphasized > :nth-child(3) { font-weight: bold; }
.voided > :nth-child(3) { color: #5B5966; text-decoration: line-through; }
.notice { padding: 0 ${CELL_PADDING_X}px; }
.signatures { display: flex; height: ${SIGNATURE_HEIGHT}px; padding-top: 30px; font-size: 10px; }
.signatures > div { flex: 3; margin: 0 8px 0 ${CELL_PADDING_X}px; border-top: 1px solid; }
.signatures > :nth-child(even) { flex: 1.5; }
`;
