import type { LimitProblem } from '@/core/errors';
import type { Totals } from '@/core/inventory';
import { LIMITS } from '@/core/limits';
import { findExceededLimit, type Plan, type PlanUsage } from '@/core/plans';
import type { Unit } from '@/core/records';
import { sumTotals } from '@/core/totals';
import { planDocument, unitGrantsDocument, type UnitAccess, type UnitGrant } from '@/db/documents';
import type { RecordStore } from '@/db/recordStore';

import { estimateOwnerUsage } from './ownerUsage';

/** What a write adds to the counts that limits apply to. */
export type Addition = Partial<PlanUsage & Pick<Totals, 'itemCount' | 'areaCount'>>;

export interface UnitAddition {
  unitId: string;
  isNewUnit: boolean;
  totals: Totals;
}

/** Answers what this account may do. The server enforces the same rules. */
export class AccessRepository {
  constructor(private readonly store: RecordStore) {}

  getUnitAccess(unitId: string): UnitAccess {
    return this.getGrant(unitId)?.access ?? 'owner';
  }

  /** `recordId` may name a record of any type. */
  canEdit(recordId: string): boolean {
    const location = this.store.getInventory().getLocation(recordId);
    return location !== undefined && this.getUnitAccess(location.unit.id) !== 'view';
  }

  listOwnedUnits(): Unit[] {
    const units = this.store.getInventory().listUnits();
    return units.filter((unit) => this.getUnitAccess(unit.id) === 'owner');
  }

  listEditableUnits(): Unit[] {
    const units = this.store.getInventory().listUnits();
    return units.filter((unit) => this.canEdit(unit.id));
  }

  getPlan(): Plan {
    return this.store.getDocument(planDocument);
  }

  /** Usage of this account's plan. Units shared by others count toward their owners' plans. */
  getUsage(): PlanUsage & Totals {
    const { getTotals } = this.store.getInventory();
    const units = this.listOwnedUnits();
    return { ...sumTotals(units.map((unit) => getTotals(unit.id))), unitCount: units.length };
  }

  /** Checks `addition` to the unit `unitId`, or to this account's own units if it is omitted. */
  findLimitProblem(addition: Addition, unitId?: string): LimitProblem | undefined {
    const grant = unitId === undefined ? undefined : this.getGrant(unitId);
    const isOwnPlan = !grant || grant.access === 'owner';
    const plan = isOwnPlan ? this.getPlan() : grant.ownerPlan;
    const usage = isOwnPlan ? this.getUsage() : estimateOwnerUsage(this.store, grant);

    const limit = findExceededLimit(plan, usage, addition);
    if (limit) return { code: 'plan_limit', limit, plan, isOwnPlan };
    if (addition.itemCount && usage.itemCount + addition.itemCount > LIMITS.itemsPerAccount) {
      return { code: 'item_limit' };
    }
    if (addition.areaCount && unitId !== undefined) {
      const { areaCount } = this.store.getInventory().getTotals(unitId);
      if (areaCount + addition.areaCount > LIMITS.areasPerUnit) return { code: 'area_limit' };
    }
    return undefined;
  }

  /** Checks a write to several units: this account's own units together, then each unit alone. */
  findUnitsLimitProblem(additions: readonly UnitAddition[]): LimitProblem | undefined {
    const ownAdditions = additions.filter(({ unitId }) => this.getUnitAccess(unitId) === 'owner');
    const ownProblem = this.findLimitProblem({
      ...sumTotals(ownAdditions.map(({ totals }) => totals)),
      unitCount: ownAdditions.filter(({ isNewUnit }) => isNewUnit).length,
    });
    const unitProblems = additions.map(({ totals, unitId }) =>
      this.findLimitProblem(totals, unitId),
    );
    return ownProblem ?? unitProblems.find((problem) => problem !== undefined);
  }

  private getGrant(unitId: string): UnitGrant | undefined {
    return this.store.getDocument(unitGrantsDocument)[unitId];
  }
}
