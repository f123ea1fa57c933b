/** The navigation state that shows Live Code directly above the tabs. */
export function createLiveCodeState(codeId: string) {
  return {
    index: 1,
    routes: [
      {name: 'Tabs' as const},
      {name: 'LiveCode' as const, params: {codeId}},
    ],
  };
}
