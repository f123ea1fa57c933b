/** For the app's own wording only. What a user typed is never converted. */
export function convertToAscii(appText: string): string {
  return appText.replaceAll(' · ', ', ').replaceAll('−', '-');
}
