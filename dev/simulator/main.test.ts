import { runNpmScript } from './runNpmScript';

test("prints one line of JSON for each path, relative to the caller's directory", () => {
  const { stdout, status } = runNpmScript(
    'simulate',
    'scenarios/late-cancel.json',
    'scenarios/sms-failover.json',
  );

  const results = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(results.map(({ incidents }) => incidents[0].state)).toEqual(['cancelled', 'partial']);
  expect(status).toBe(0);
});

test('exits with status 1 and names the file and field of an invalid scenario', () => {
  const result = runNpmScript('simulate', '../package.json');

  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('../package.json: events:'),
  });
});
