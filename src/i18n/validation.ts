import type { FieldProblem } from '@/core/fieldRules';

import { formatNumber } from './counts';

/** Passes `undefined` through, which react-hook-form's `validate` takes as valid. */
export function describeFieldProblem(problem: FieldProblem): string;
export function describeFieldProblem(problem: FieldProblem | undefined): string | undefined;
export function describeFieldProblem(problem: FieldProblem | undefined): string | undefined {
  switch (problem?.code) {
    case undefined:
      return undefined;
    case 'required':
      return 'This can’t be empty.';
    case 'invalid_character':
      return 'This holds a hidden character that can’t be saved. Type it again.';
    case 'too_long':
      return `Use at most ${formatNumber(problem.max)} characters.`;
    case 'too_many_tags':
      return `An item can have at most ${problem.max} tags.`;
    case 'number_out_of_range':
      return `Enter a number from ${formatNumber(problem.min)} to ${formatNumber(problem.max)}.`;
    case 'integer_out_of_range':
      return `Enter a whole number from ${formatNumber(problem.min)} to ${formatNumber(problem.max)}.`;
  }
}
