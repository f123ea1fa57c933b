import {screen, within} from '@testing-library/react-native';
import {createTestCodeStore} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {launchApp, tapControl} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';

const CODE_DURATION_SECONDS = 30 * 60;

/**
 * Records a code from 10:00:00 with `recordEvents`, launches the app and opens
 * the code's log. The code ends at 10:30:00, unless `outcome` is null.
 */
export async function openCodeLog(
  recordEvents = () => {},
  {outcome = 'rosc'} = {},
) {
  let idCount = 0;
  const services = {
    ...createTestServices({localTime: '2027-01-07T10:00:00'}),
    createId: () => `app-id-${++idCount}`,
  };
  const code = startTestCode(createTestCodeStore(services));
  recordEvents(code);
  if (outcome) {
    code.advanceTo(CODE_DURATION_SECONDS);
    code.store.endCode(outcome);
    code.advanceTo(2 * CODE_DURATION_SECONDS);
  }
  await launchApp(services);
  await tapControl(outcome ? /^10:00/ : 'Full log');
  return {
    ...services,
    /** The code as a relaunch would read it from storage, or undefined if it is deleted. */
    readStoredLog: () =>
      createTestCodeStore(services).codeStore.openCode(code.store.codeId)?.log$
        .value,
  };
}

/** The text of each row of the log, with its parts joined by " | ". */
export function getRowTexts() {
  return screen.queryAllByRole('button', {name: /^\d\d:\d\d:\d\d$/}).map(row =>
    within(row)
      .getAllByText(/./)
      .map(part => part.props.children)
      .join(' | '),
  );
}
