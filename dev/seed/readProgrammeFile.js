import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ProgrammeError } from '../../domain/programme/ProgrammeError.js';
import { CommandError } from '../cli/CommandError.js';
import { createProgrammeRecords } from './programmeRecords.js';

function printRejectedRows(rejectedRows) {
  const outOfRangeRows = rejectedRows.filter(({ reason }) => reason === 'row-value-out-of-range');
  for (const { lineNumber, reason, details } of rejectedRows) {
    console.log(`  line ${lineNumber}: ${reason} ${JSON.stringify(details)}`);
  }
  console.log(
    `Skipped ${outOfRangeRows.length} rows outside the limits` +
      ` and ${rejectedRows.length - outOfRangeRows.length} invalid rows.`,
  );
}

/** Returns the seed records for the CSV file at `filePath`, and prints the rows that it skips. */
export async function readProgrammeFile(context, filePath) {
  try {
    // npm runs a script in the package's root and keeps the caller's directory in INIT_CWD.
    const text = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
    const { records, rejectedRows } = createProgrammeRecords(context, text);
    if (rejectedRows.length > 0) printRejectedRows(rejectedRows);
    return records;
  } catch (error) {
    if (!(error instanceof ProgrammeError) && !error.syscall) throw error;
    throw new CommandError(`--tables ${filePath}: ${error.message}`);
  }
}
