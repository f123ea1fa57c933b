// Reads a JSON array of {offsetSeconds, text} from stdin, and prints the resulting log.
import {json} from 'node:stream/consumers';
import {z} from 'zod';
import {replayUtterances, scriptSchema} from './replayUtterances';
import {getScoredEvents} from './scoredEvents';

async function replayStandardInput() {
  const script = scriptSchema.parse(await json(process.stdin));
  console.log(JSON.stringify(getScoredEvents(replayUtterances(script))));
}

replayStandardInput().catch(error => {
  const cause = error instanceof z.ZodError ? z.prettifyError(error) : error;
  console.error(`voice:replay expects [{offsetSeconds, text}]: ${cause}`);
  process.exitCode = 1;
});
