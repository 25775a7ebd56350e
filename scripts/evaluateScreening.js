// Prints how often screenText flags each category of each set in screeningMessages/. The sets are
// model-written and model-labelled. Set C is held out: never tune the detector on it.
import fs from 'node:fs/promises';
import path from 'node:path';
import { screenText } from '../server/src/features/screening/screenText.js';

const SETS_DIRECTORY = path.join(import.meta.dirname, 'screeningMessages');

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

for (const fileName of await fs.readdir(SETS_DIRECTORY)) {
  const content = await fs.readFile(path.join(SETS_DIRECTORY, fileName), 'utf8');
  const { shouldFlag, shouldNotFlag } = JSON.parse(content);
  printRates(`${fileName} catch rate`, shouldFlag);
  printRates(`${fileName} false-alarm rate`, shouldNotFlag);
}
