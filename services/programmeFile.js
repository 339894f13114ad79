import { LIMITS } from '../domain/limits';
import { parseProgramme } from '../domain/programme/parseProgramme';
import { ProgrammeError } from '../domain/programme/ProgrammeError';

/** Parses `file`, `{ byteCount, readText }`, for `convention`. An oversized file is not read. */
export async function readProgrammeFile({ byteCount, readText }, convention) {
  if (byteCount > LIMITS.importByteCount) {
    const message = `file has ${byteCount} bytes, the limit is ${LIMITS.importByteCount}`;
    throw new ProgrammeError('programme-too-large', message);
  }
  const text = await readText().catch((error) => {
    throw new ProgrammeError('programme-encoding', `file is not readable text: ${error.message}`);
  });
  return parseProgramme(text, convention);
}
