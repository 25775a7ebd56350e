// Prints how often screenText flags each category of screeningMessages.json. That set is
// model-written and model-labelled. Never tune the detector on it: write a new set after a change.
import fs from 'node:fs/promises';
import path from 'node:path';
import { screenText } from '../server/src/features/safety/screening/screenText.js';

const MESSAGES_PATH = path.join(import.meta.dirname, 'screeningMessages.json');

function formatFlagRate(messages) {
  const flaggedCount = messages.filter(message => screenText(message).length > 0).length;
  const percentage = ((100 * flaggedCount) / messages.length).toFixed(1);
  return `${flaggedCount} of ${messages.length} (${percentage}%)`;
}

function printRates(title, messagesByCategory) {
  console.log(`${title}: ${formatFlagRate(Object.values(messagesByCategory).flat())}`);
  for (const [category, messages] of Object.entries(messagesByCategory)) {
    console.log(`  ${category}: ${formatFlagRate(messages)}`);
  }
}

const { shouldFlag, shouldNotFlag } = JSON.parse(await fs.readFile(MESSAGES_PATH, 'utf8'));
printRates('Catch rate', shouldFlag);
printRates('False-alarm rate', shouldNotFlag);
