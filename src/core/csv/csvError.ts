import { CodedError } from '../errors';

/** A reason to refuse a whole file. Problems that affect one row are a `RejectionReason`. */
export type CsvProblem =
  | { code: 'empty' | 'too_large' | 'too_many_rows' | 'too_many_columns' }
  | { code: 'workbook' | 'not_text' | 'invalid_encoding' }
  | { code: 'unclosed_quote' | 'row_too_long'; lineNumber: number };

export class CsvError extends CodedError<CsvProblem['code']> {
  constructor(readonly problem: CsvProblem) {
    const position = 'lineNumber' in problem ? ` at line ${problem.lineNumber}` : '';
    super(problem.code, `Cannot read CSV file: ${problem.code}${position}`);
  }
}
