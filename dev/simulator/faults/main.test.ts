import { runNpmScript } from '../runNpmScript';

// The command uses every core, and the runtime is faster outside Jest's sandbox.
test('300 random schedules violate no invariant', () => {
  const { stdout, stderr, status } = runNpmScript('faults', '--count', '300', '--seconds', '600');

  expect({ stdout, stderr, status }).toEqual({
    stdout: '300 schedules (seeds 1 to 300), 0 failed\n',
    stderr: '',
    status: 0,
  });
});
