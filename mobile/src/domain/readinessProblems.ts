import type { Readiness } from './evaluateReadiness';
import { PERMISSION_NAMES, type PermissionName } from './phoneStatus';
import type { CheckId, CheckResult, ReadinessCheck } from './readinessCheck';

/** Returns the permission that a check is about, or null for any other check. */
export function findCheckPermission(checkId: CheckId): PermissionName | null {
  return PERMISSION_NAMES.find((name) => `${name}Permission` === checkId) ?? null;
}

export function findProblem({ problems }: Readiness, checkId: CheckId): ReadinessCheck | null {
  return problems.find(({ id }) => id === checkId) ?? null;
}

/** The problems that can be fixed now: background location cannot be granted before location. */
export function getFixableProblems(readiness: Readiness): ReadinessCheck[] {
  if (findProblem(readiness, 'locationPermission') === null) return readiness.problems;
  return readiness.problems.filter(({ id }) => id !== 'backgroundLocationPermission');
}

export function getWorstResult(checks: readonly ReadinessCheck[]): CheckResult {
  if (checks.some(({ result }) => result === 'critical')) return 'critical';
  return checks.some(({ result }) => result === 'warning') ? 'warning' : 'ok';
}
