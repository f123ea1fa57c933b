// Reads one utterance per line from stdin, and prints its events as one JSON array per line.
import {createInterface} from 'node:readline';
import {parseScoredEvents} from './scoredEvents';

createInterface({input: process.stdin, crlfDelay: Infinity}).on('line', line =>
  console.log(JSON.stringify(parseScoredEvents(line))),
);
