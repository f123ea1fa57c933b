/** In CSS pixels. The style sheet and the pagination both read these. */

export const CONTENT_WIDTH = 704;
/**
 * Chromium prints US Letter at 816 x 1056 and WebKit at 765 x 990. With the
 * padding and the page header, a page of this content fits both.
 */
export const CONTENT_HEIGHT = 868;
export const PAGE_PADDING_TOP = 40;
export const PAGE_HEADER_HEIGHT = 52;

export const FONT_SIZE = 12;
export const LINE_HEIGHT = 15;
export const CELL_PADDING_X = 4;
export const CELL_PADDING_Y = 2;
/** A row's vertical padding and its rule. */
export const ROW_SPACING = 2 * CELL_PADDING_Y + 1;
export const TITLE_HEIGHT = 28;
export const SIGNATURE_HEIGHT = 56;
