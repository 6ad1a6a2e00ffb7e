import { DAY_MS } from '../mobile/src/domain/time';
import { expect, testWithFakeGateway as test } from './support/fixtures';

/** One cancelled crash a day, from yesterday backwards. The address holds the age in days. */
const INSERT_INCIDENTS_SQL = `
  WITH RECURSIVE ages(age) AS (SELECT 1 UNION ALL SELECT age + 1 FROM ages WHERE age < 10000)
  INSERT INTO incidents (id, type, state, phase, deviceEventAt, appReceivedAt, deadlineAt,
    lat, lon, address, locationQuality, isDismissed, messageText)
  SELECT age, 'crash', 'cancelled', 'archived', 0, ? - age * ${DAY_MS}, 0,
    37.4221, -122.0841, 'Exit ' || age, 'fresh', 1, '' FROM ages`;

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.evaluate(
    ({ phone, runtime }, sql) => phone.database.queryRows(sql, [runtime.clock.getTime()]),
    INSERT_INCIDENTS_SQL,
  );
});

test('reads one page to show the first of 10,000 incidents', async ({ app }) => {
  await app.evaluate(({ runtime: { history } }) => {
    const listIncidents = history.listIncidents.bind(history);
    window.readRowCount = 0;
    history.listIncidents = (limit, after) => {
      window.readRowCount += limit;
      return listIncidents(limit, after);
    };
  });

  await app.openTab('Incidents');

  await expect(app.getText(/Exit 1$/)).toBeVisible();
  await app.waitForPaint();
  expect(await app.evaluate(() => window.readRowCount)).toBe(30);
});

test('loads older incidents as the list scrolls', async ({ app }) => {
  await app.openTab('Incidents');
  await app.getText(/Exit 3$/).hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.getText(/Exit \d{3}$/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
