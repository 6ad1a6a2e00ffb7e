import type { Adapters } from '../../src/interfaces/Adapters';

/** Returns adapters that look up their target in `getTargets()` at each call. */
export function forwardAdapters(getTargets: () => Adapters): Adapters {
  const entries = Object.entries(getTargets()).map(([name, adapter]: [string, unknown]) => {
    const isPrimitive = adapter === null || typeof adapter === 'string';
    return [name, isPrimitive ? adapter : forwardCalls(() => Reflect.get(getTargets(), name))];
  });
  return Object.fromEntries(entries) as Adapters;
}

type Callable = (...args: unknown[]) => unknown;
type Target = Callable & Record<string | symbol, Callable | undefined>;

function forwardCalls(getTarget: () => Target): Target {
  return new Proxy(getTarget(), {
    apply: (_target, _receiver, args) => getTarget()(...args),
    get: (_target, key) => {
      const member = getTarget()[key];
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) => getTarget()[key]?.(...args);
    },
  });
}
