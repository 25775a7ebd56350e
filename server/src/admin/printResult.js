import { describeError } from '../describeError.js';

/** Prints the text that the promise `result` resolves to, or its error with exit status 1. */
export async function printResult(result) {
  try {
    process.stdout.write(`${await result}\n`);
  } catch (error) {
    process.stderr.write(`${describeError(error)}\n`);
    process.exitCode = 1;
  }
}
