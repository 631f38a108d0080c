import type { Request, Route } from '@playwright/test';

import { expect, test } from './support/cook';

/** What Chromium sends by itself. The app adds no header. */
const HEADERS = [
  ...['host', 'connection', 'user-agent', 'accept', 'accept-encoding', 'accept-language', 'origin', 'referer'],
  ...['cache-control', 'pragma', 'if-none-match', 'if-modified-since', 'range', 'if-range'],
  ...['upgrade-insecure-requests', 'service-worker', 'sec-ch-ua', 'sec-ch-ua-mobile', 'sec-ch-ua-platform'],
  ...['sec-fetch-dest', 'sec-fetch-mode', 'sec-fetch-site', 'sec-fetch-user'],
];
const QUERY: Record<string, RegExp> = {
  view: /^summary$/,
  limit: /^\d{1,4}$/,
  since: /^[\d-]{10}T[\d:.]{12}Z$/,
  cursor: /^[\w-]+$/,
};

test('a whole journey sends only GETs to our backend, with nothing of the cook in them', async ({
  cook,
  page,
  context,
  baseURL,
}) => {
  const requests: { request: Request; headers: Record<string, string> }[] = [];
  context.on('request', (request) => {
    if (/^(blob|data):/.test(request.url())) return;
    const headers = request.headers();
    requests.push({ request, headers });
    // The full set comes later, and never for a request that a navigation cuts short.
    request.allHeaders().then(
      (all) => Object.assign(headers, all),
      () => undefined,
    );
  });
  // Desktop Chromium has no share sheet, so the page is given one that records.
  const shared: string[] = [];
  await page.exposeFunction('recordShare', (text: string) => shared.push(text));
  await page.addInitScript('navigator.share = ({ text }) => recordShare(text)');

  await cook.onboard({ allergens: ['السمسم', 'القشريات والمحار'], hide: true });
  await cook.search('zqxword');
  await cook.search('مندي الدجاج');
  await cook.row('مندي الدجاج').click();
  await cook.role('switch', 'المفضلة').click();
  await cook.role('switch', 'تنزيل').click();
  await expect(cook.role('switch', 'منزّلة')).toBeVisible({ timeout: 40_000 });
  await cook.press('إلى التسوق');
  await cook.press('ابدأ الطبخ');
  await cook.press('إلى الخطوة الأولى');
  await cook.press('تشغيل');
  await expect(cook.role('button', 'إيقاف مؤقت')).toBeVisible();
  await cook.press('كل الخطوات');
  await cook.press('إنهاء');
  await cook.press('إنهاء وإيقاف المؤقتات');

  await page.goto('/');
  await cook.writeRecipe({ title: 'zqxword' });
  await cook.row('zqxword').click();
  await cook.press('إلى التسوق');
  await page.goto('/import');
  await cook.type(
    'نص الوصفة',
    'zqxword pasted\nhttps://zqxword.test/dish\nالمكونات:\n2 كوب أرز\nالطريقة:\nنطبخ الأرز 20 دقيقة',
  );
  await cook.press('قراءة النص');
  await cook.type('تكفي كم شخصًا؟', '4');
  await cook.press('حفظ');
  await expect(cook.text('حُفظت الوصفة')).toBeVisible();

  await page.goto('/');
  await cook.tab('الخطة');
  await cook.planSaturday('الغداء', 'تبولة');
  await cook.planSaturday('العشاء', 'zqxword');
  await cook.press('إضافة الأسبوع إلى التسوق');
  await cook.tab('التسوق');
  await expect(cook.item('تبولة').first()).toBeVisible();
  await cook.addItem('zqxword');
  await cook.press('مشاركة');
  await expect.poll(() => shared.join()).toContain('zqxword');

  await cook.openMine('الإعدادات');
  const download = page.waitForEvent('download');
  await cook.press('حفظ بياناتي في ملف');
  const backup = await (await download).path();
  const chooser = page.waitForEvent('filechooser');
  await cook.press('استعادة من ملف');
  await (await chooser).setFiles(backup);
  await expect(cook.text('استُعيدت بياناتك')).toBeVisible();

  expect(requests.map(({ request }) => new URL(request.url()).pathname)).toEqual(
    expect.arrayContaining(['/recipes/updated', '/recipes/chicken-mandi', '/recipes/tabbouleh']),
  );
  for (const { request, headers } of requests) {
    const url = new URL(request.url());
    expect([request.method(), url.origin, request.postData()], url.href).toEqual(['GET', baseURL, null]);
    expect(
      Object.keys(headers).filter((name) => !HEADERS.includes(name)),
      url.href,
    ).toEqual([]);
    expect(
      [...url.searchParams].filter(([name, value]) => !QUERY[name]?.test(value)),
      url.href,
    ).toEqual([]);
    // A dish's own id may hold the name of a food.
    const sent = url.search + JSON.stringify(headers) + (/^\/(media|recipes)\//.test(url.pathname) ? '' : url.pathname);
    expect(sent).not.toMatch(/sesame|shellfish|zqxword|%D[89]|\/recipe\//i);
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
  await expect(cook.row('تبولة').locator('img:visible')).toHaveJSProperty('naturalWidth', 480, { timeout: 60_000 });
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
