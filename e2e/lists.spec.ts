import { expect, test, type Cook } from './support/cook';

async function rowInTheMiddle(cook: Cook) {
  return cook.page.evaluate(() => document.elementFromPoint(200, 500)?.closest('[data-index]')?.textContent);
}

test('a recipe opened from far down the results leaves the list small, and in its place', async ({ cook, page }) => {
  await cook.onboard();
  await cook.tab('البحث');
  const first = await cook.all('recipe-row').first().textContent();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 6000);
  await expect(cook.all('recipe-row').first()).not.toHaveText(first!);
  await page.waitForTimeout(500);
  const middle = await rowInTheMiddle(cook);

  await cook.all('recipe-row').filter({ hasText: middle! }).click();
  await expect(cook.role('button', 'ابدأ الطبخ')).toBeVisible();
  expect(await page.getByTestId('recipe-row').count()).toBeLessThan(30);
  await cook.press('رجوع');
  await expect.poll(() => rowInTheMiddle(cook)).toBe(middle);

  await cook.role('searchbox').fill('دجاج');
  await expect(cook.all('result-count')).toBeInViewport();
  await expect(cook.all('recipe-row').first()).toBeInViewport();
});

test('Tab visits the results in their order, far past the first screen', async ({ cook, page }) => {
  await cook.onboard();
  await cook.search('دجاج');
  await cook.all('recipe-row').first().focus();
  for (let row = 1; row <= 30; row++) {
    await page.keyboard.press('Tab', { delay: 100 });
    await expect(page.locator('[data-index]:has(:focus)')).toHaveAttribute('data-index', String(row));
  }
});

test('a row that takes another dish never shows the last one’s picture', async ({ cook, page }) => {
  await cook.onboard();
  await cook.search('تبولة');
  const picture = cook.all('recipe-row').first().locator('img:visible');
  await page.waitForTimeout(500);
  const tabbouleh = await picture.getAttribute('src');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await cook.role('searchbox').fill('كشري');
  await expect(cook.all('recipe-row').first()).toContainText('كشري');
  expect(await picture.count()).toBe(0);
  await page.clock.resume();
  await expect(picture).not.toHaveAttribute('src', tabbouleh!);
});

test.describe('with pictures that never arrive', () => {
  // A page's requests may pass a route by once a worker has the page.
  test.use({ serviceWorkers: 'block' });

  test('those of rows that were scrolled past are no longer waited for', async ({ cook, page }) => {
    await cook.onboard();
    await page.goto('/search');
    await expect(cook.all('recipe-row').first()).toBeVisible();
    const awaited = new Set<unknown>();
    await page.route(/\/media\//, (route) => void awaited.add(route.request()));
    page.on('requestfailed', (request) => awaited.delete(request));
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 6000);
    await expect.poll(() => awaited.size).toBeGreaterThan(5);
    const passed = [...awaited];
    await page.mouse.wheel(0, 6000);
    await expect.poll(() => passed.filter((request) => awaited.has(request)).length).toBe(0);
  });
});

test('the search field empties with its button, and when a food goes to the pantry', async ({ cook, page }) => {
  await cook.onboard();
  await cook.search('تبولة');
  await cook.press('مسح النص');
  await expect(cook.role('searchbox')).toHaveValue('');
  await cook.role('switch', 'بالمكونات').click();
  await cook.role('searchbox').fill('بيض');
  await page.keyboard.press('Enter');
  await expect(cook.role('searchbox')).toHaveValue('');
  await cook.role('searchbox').fill('بيض');
  await expect(cook.role('button', 'مسح النص')).toBeVisible();
});
