import type { RandomSource } from '../../src/interfaces/RandomSource';

function formatHexDigits(value: number, digitCount: number): string {
  return Math.floor(value).toString(16).padStart(digitCount, '0').slice(-digitCount);
}

/** Deterministic and ascending. Sources with different seeds produce different values. */
export class FakeRandomSource implements RandomSource {
  private counter = 0;

  constructor(private readonly seed: number) {}

  createId(): string {
    this.counter += 1;
    return `${formatHexDigits(this.counter, 8)}-0000-4000-8000-${formatHexDigits(this.seed, 12)}`;
  }

  createToken(): string {
    this.counter += 1;
    return formatHexDigits(this.counter, 32) + formatHexDigits(this.seed, 32);
  }
}
