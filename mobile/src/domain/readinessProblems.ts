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

/** The checks whose failure explains `problem` by itself. */
export function getCauseIds({ id, result }: ReadinessCheck): CheckId[] {
  if (id === 'backgroundLocationPermission') return ['locationPermission'];
  if (id === 'sim' || id === 'data') return ['airplaneMode'];
  // A critical `device` is unpaired, which working Bluetooth does not change.
  if (id === 'device' && result === 'warning') return ['bluetooth', 'bluetoothPermission'];
  return [];
}

/** Omits each problem that only follows from another one. */
export function getRootProblems(readiness: Readiness): ReadinessCheck[] {
  return readiness.problems.filter((problem) =>
    getCauseIds(problem).every((causeId) => findProblem(readiness, causeId) === null),
  );
}

export function getWorstResult(checks: readonly ReadinessCheck[]): CheckResult {
  if (checks.some(({ result }) => result === 'critical')) return 'critical';
  return checks.some(({ result }) => result === 'warning') ? 'warning' : 'ok';
}
