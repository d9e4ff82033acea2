import type { FieldProblem } from './fieldRules';
import type { LayoutProblem } from './layoutRules';
import type { Plan, PlanLimitName } from './plans';

/** An expected failure. `code` is stable and selects the text that the user sees. */
export class CodedError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export type LimitProblem =
  | { code: 'plan_limit'; limit: PlanLimitName; plan: Plan; isOwnPlan: boolean }
  | { code: 'item_limit' }
  | { code: 'area_limit' };

export type InventoryProblem =
  | LimitProblem
  | { code: 'record_not_found'; recordId: string }
  | { code: 'view_only' | 'owner_only'; unitId: string }
  | { code: 'invalid_parent'; recordId: string; parentId: string }
  | { code: 'invalid_field'; recordId: string; fieldProblem: FieldProblem }
  | { code: 'invalid_layout'; areaName: string; layoutProblem: LayoutProblem };

/** A repository refused a write and stored nothing. */
export class InventoryError extends CodedError<InventoryProblem['code']> {
  readonly problem: InventoryProblem;

  constructor(problem: InventoryProblem) {
    super(problem.code, `write refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
