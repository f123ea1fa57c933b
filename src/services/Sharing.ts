/**
 * The system share sheet. Each promise resolves when the user shares or
 * cancels, and rejects only on failure. Temporary files are removed.
 */
export interface Sharing {
  shareText(content: {title: string; text: string}): Promise<void>;
  shareCsv(content: {fileName: string; csv: string}): Promise<void>;
  /** Renders `html` to a US Letter PDF (612 x 792 pt, no margins) on the device. */
  sharePdf(content: {fileName: string; html: string}): Promise<void>;
}
