import { guessMatching } from '../columns';
import { decodeCsv } from '../decoding';
import { buildImportPreview } from '../preview';
import { parseCsv } from '../table';

export async function previewCsv(content: string | Uint8Array) {
  return buildImportPreview(await parseCsv(await decodeCsv(Buffer.from(content))));
}

export async function readFirstRow(text: string) {
  return (await previewCsv(text)).rows[0];
}

export async function listRejections(text: string) {
  const { rejectedRows } = await previewCsv(text);
  return rejectedRows.map(({ lineNumber, reason }) => ({ lineNumber, reason }));
}

/** The guessed field of each matched column, by header. */
export async function guessFields(text: string) {
  const { columns } = guessMatching(await parseCsv(text));
  return Object.fromEntries(
    columns.filter(({ field }) => field).map(({ header, field }) => [header, field]),
  );
}
