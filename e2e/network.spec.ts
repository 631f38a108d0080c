import type { Route } from '@playwright/test';

import { expect, test } from './support/cook';

test('a whole journey sends only GETs to our backend, with nothing of the cook in them', async ({
  cook,
  context,
  baseURL,
}) => {
  const requests: Promise<{ method: string; url: URL; body: string | null; headers: Record<string, string> }>[] = [];
  context.on('request', (request) => {
    if (!/^(blob|data):/.test(request.url()))
      requests.push(
        Promise.resolve({
          method: request.method(),
          url: new URL(request.url()),
          body: request.postData(),
          headers: request.headers(),
        }),
      );
  });
  await cook.onboard({ allergens: ['السمسم', 'القشريات والمحار'], hide: true });
  await cook.search('zqxword');
  await cook.search('مندي الدجاج');
  await cook.row('مندي الدجاج').click();
  await cook.role('switch', 'المفضلة').click();
  await cook.press('إلى التسوق');
  await cook.press('ابدأ الطبخ');
  await cook.press('كل الخطوات');
  await cook.press('إنهاء');
  await cook.page.goto('/');
  await cook.writeRecipe({ title: 'zqxword' });
  await cook.row('zqxword').click();
  await cook.press('إلى التسوق');
  await cook.page.goto('/shopping');
  await cook.addItem('zqxword');

  const all = await Promise.all(requests);
  expect(all.some(({ url }) => url.pathname === '/recipes/chicken-mandi')).toBe(true);
  for (const { method, url, body, headers } of all) {
    expect([method, url.origin, body], url.href).toEqual(['GET', baseURL, null]);
    expect(
      [...url.searchParams.keys()].filter((name) => !['view', 'limit', 'since', 'cursor'].includes(name)),
      url.href,
    ).toEqual([]);
    // A dish's own id may hold the name of a food.
    const sent = url.search + JSON.stringify(headers) + (/^\/(media|recipes)\//.test(url.pathname) ? '' : url.pathname);
    expect(sent).not.toMatch(/sesame|shellfish|zqxword|%D[89]|cookie|authorization|\/recipe\//i);
    expect(url.href).not.toMatch(/own_|zqxword/);
  }
  expect(await context.cookies()).toEqual([]);
});

const FAULTS: Record<string, (route: Route) => unknown> = {
  hangs: () => undefined,
  'answers 500': (route) => route.fulfill({ status: 500 }),
  'answers 404': (route) => route.fulfill({ status: 404 }),
  'sends cut-off JSON': (route) => route.fulfill({ contentType: 'application/json', body: '{"items":[{"id":"a' }),
};

for (const [fault, answer] of Object.entries(FAULTS)) {
  test(`a backend that ${fault} leaves the cache on screen, with a retry banner`, async ({ cook, page, context }) => {
    await cook.onboard();
    const daily = await cook.all('daily-title').innerText();
    let broken = true;
    await context.route(/\/recipes(\/updated)?\?/, (route) => (broken ? answer(route) : route.continue()));
    await page.reload();
    await expect(cook.all('daily-title')).toHaveText(daily);
    await expect(cook.text(/تعذّر تحديث الوصفات/)).toBeVisible();
    await cook.search('تبولة');
    await expect(cook.row('تبولة')).toBeVisible();

    broken = false;
    await cook.press('إعادة المحاولة');
    await expect(cook.text(/تعذّر تحديث الوصفات/)).toHaveCount(0);
  });
}

test('a first start with no backend says so, and recovers', async ({ cook, page, context }) => {
  await context.route(/\/recipes\?/, (route) => route.abort());
  await page.goto('/');
  await cook.press('تخطٍّ');
  await expect(cook.text(/تعذّر جلب الوصفات/)).toBeVisible();
  await context.unrouteAll();
  await cook.press('إعادة المحاولة');
  await expect(cook.all('daily-recipe')).toBeVisible();
});

test('a picture refused by a full queue is asked for again', async ({ cook, context }) => {
  let asked = 0;
  await context.route(/\/media\/card\/tabbouleh\./, (route) =>
    ++asked === 1 ? route.fulfill({ status: 503 }) : route.continue(),
  );
  await cook.onboard();
  await cook.search('تبولة');
  await expect(cook.row('تبولة').locator('img')).toHaveJSProperty('naturalWidth', 480, { timeout: 60_000 });
  expect(asked).toBeGreaterThan(1);
});

test('offline, the recipe of the day is one on the device, and the day’s own returns with the connection', async ({
  cook,
  context,
}) => {
  await cook.onboard();
  const daily = await cook.all('daily-title').innerText();
  await cook.writeRecipe({ title: 'طبخة البيت' });
  await cook.tab('الرئيسية');
  await context.setOffline(true);
  await expect(cook.all('daily-title')).toHaveText('طبخة البيت');
  await context.setOffline(false);
  await expect(cook.all('daily-title')).toHaveText(daily);
});
