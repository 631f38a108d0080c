import { needing, wholeCatalogue } from './support/catalogue';
import { expect, test } from './support/cook';

test('1. Allergen hide mode', async ({ cook, request }) => {
  await cook.onboard({ allergens: ['المكسرات'], hide: true });
  await cook.search('baklava');
  await expect(cook.text(/أخفينا/)).toBeVisible();
  const withNuts = (await wholeCatalogue(request))
    .filter(({ allergens }) => allergens.includes('nuts'))
    .map(({ title }) => title);
  expect(withNuts).toContain('بقلاوة');
  const shown = (await cook.all('recipe-row').allInnerTexts()).map((row) => row.split('\n')[0]);
  expect(shown.filter((title) => withNuts.includes(title))).toEqual([]);

  await cook.openMine('الإعدادات');
  await cook.role('radio', 'عرضها مع تحذير').click();
  await cook.tab('البحث');
  await expect(cook.row('بقلاوة')).toContainText('يحتوي على المكسرات');
});

test('2. Allergen warn mode', async ({ cook }) => {
  await cook.onboard({ allergens: ['الألبان'] });
  await cook.search('ارز بالحليب');
  await cook.row('أرز بالحليب').click();
  await expect(cook.all('allergy-banner')).toContainText(/الألبان[^]*موجود في: حليب/);
});

test('3. Scaling', async ({ cook }) => {
  await cook.onboard();
  await cook.open('chicken-mandi');
  await cook.morePeople(2);
  await expect(cook.ingredient('أرز بسمتي')).toContainText('500 غ');
  await cook.morePeople(2);
  await expect(cook.ingredient('أرز بسمتي')).toContainText('750 غ');
  await cook.morePeople(4);
  await expect(cook.ingredient('أرز بسمتي')).toContainText('1.25 كغ');

  await cook.press('أكثر من 10');
  await cook.type('العدد من 11 إلى 50', '٥١');
  await expect(cook.role('alert')).toHaveText('يلزم عدد صحيح من 11 إلى 50');
  await cook.type('العدد من 11 إلى 50', '٢٠');
  await expect(cook.ingredient('أرز بسمتي')).toContainText('2.5 كغ');
  await expect(cook.text('الأصل لـ4 أشخاص: يلزم إناء أكبر')).toBeVisible();
});

test('4. Unscaled units', async ({ cook, request }) => {
  const [recipe] = needing(await wholeCatalogue(request), 'salt', null, 'to_taste');
  await cook.onboard();
  await cook.open(recipe.id);
  const salt = cook.ingredient(/^ملح/);
  await expect(salt).toContainText('حسب الرغبة');
  await cook.morePeople(6);
  await expect(cook.text('8 أشخاص')).toBeVisible();
  await expect(salt).toContainText('حسب الرغبة');
});

test('5. Merging', async ({ cook, request }) => {
  const two = needing(await wholeCatalogue(request), 'flour', 1, 'cup').slice(0, 2);
  await cook.onboard();
  for (const { id, baseServings } of two) {
    await cook.open(id, baseServings);
    await cook.press('إلى التسوق');
  }
  await cook.page.setViewportSize({ width: 390, height: 3000 });
  await cook.page.goto('/shopping');
  const flour = cook.item('دقيق').filter({
    has: cook.page.getByText(two[0].ingredients.find(({ foodId }) => foodId === 'flour')!.name, { exact: true }),
  });
  await expect(flour).toHaveCount(1);
  for (const words of ['كوبان', two[0].title, two[1].title]) await expect(flour).toContainText(words);
});

test('6. Manual item', async ({ cook }) => {
  await cook.onboard();
  await cook.tab('التسوق');
  await cook.addItem('طماطم', '1', 'كيلوغرام', 'خضار وفواكه');
  await expect(cook.role('heading', 'خضار وفواكه')).toBeVisible();
  await expect(cook.item('طماطم')).toContainText('1 كغ');
  await cook.role('checkbox', /طماطم/).click();
  await cook.press('مسح المشطوب');
  await expect(cook.text('قائمتك فارغة')).toBeVisible();
});

test('7. Share', async ({ cook, page }) => {
  // Desktop Chromium has no share sheet, so the page is given one that records.
  const shared: string[] = [];
  await page.exposeFunction('recordShare', (text: string) => shared.push(text));
  await page.addInitScript('navigator.share = ({ text }) => recordShare(text)');
  await cook.onboard();
  await cook.tab('التسوق');
  await cook.addItem('طماطم', '1', 'كيلوغرام');
  await cook.addItem('حليب', '٢', 'لتر');
  await cook.addItem('سكر');
  await cook.role('checkbox', /سكر/).click();
  await cook.press('مشاركة');
  await expect
    .poll(() => shared.map((text) => text.replaceAll('\u200f', '')))
    .toEqual(['قائمة التسوق\n\nخضار وفواكه:\n• طماطم: 1 كغ\n\nألبان وبيض:\n• حليب: 2 لتر']);
});

test('8. Step timer', async ({ cook, page, context }) => {
  await context.grantPermissions(['notifications']);
  await cook.onboard();
  await cook.waitForWorker();
  await cook.writeRecipe({ title: 'شاي', minutes: '1' });
  await cook.row('شاي').click();
  await cook.press('ابدأ الطبخ');
  await cook.press('إلى الخطوة الأولى');
  const started = Date.now();
  await cook.press('تشغيل');
  const other = await context.newPage();
  await other.goto('/health');
  await other.bringToFront();

  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
    );
  await expect.poll(shown, { timeout: 90_000, intervals: [500] }).toEqual(['انتهى وقت الخطوة 1: شاي']);
  expect(Date.now() - started).toBeGreaterThanOrEqual(60_000);
  await page.bringToFront();
  await cook.press('إيقاف الرنين');
  await expect.poll(shown).toEqual([]);
  await cook.role('checkbox', 'تم').click();
  await expect(cook.text(/أُضيف الطبق إلى السجل/)).toBeVisible();
});

test('9. Offline browsing', async ({ cook, page, context }) => {
  await cook.onboard();
  await cook.waitForWorker();
  await cook.open('hummus');
  await cook.open('chicken-mandi');
  await cook.role('switch', 'تنزيل').click();
  await expect(cook.role('switch', 'منزّلة')).toBeVisible({ timeout: 40_000 });

  await context.setOffline(true);
  await cook.open('chicken-mandi');
  await expect(page.locator('img[src^="blob:"]:not([inert] *)')).toHaveJSProperty('naturalWidth', 1200);
  await page.goto('/recipe/hummus');
  await expect(cook.text('غير متاحة دون اتصال')).toBeVisible();
  await page.goto('/search');
  await expect(cook.text(/لا يوجد اتصال: البحث/)).toBeVisible();
  await expect(cook.all('recipe-row')).toHaveText([/مندي الدجاج/]);
});

test('10. User recipe lifecycle', async ({ cook }) => {
  await cook.onboard();
  await cook.writeRecipe({ title: 'طبخة الخميس' });
  await cook.search('طبخه الخميس');
  await cook.row('طبخة الخميس').click();
  await cook.press('إلى الخطة');
  await cook.press(/^إضافة إلى الخطة/);
  await cook.press('تعديل');
  await cook.type('العنوان', 'طبخة العيد');
  await cook.press('حفظ');
  await expect(cook.role('heading', 'طبخة العيد')).toBeVisible();
  await cook.press('إغلاق');
  await cook.press('رجوع');

  await cook.tab('الخطة');
  await cook.text('طبخة العيد').click();
  await cook.press('حذف');
  await cook.press('حذف الوصفة');
  await expect(cook.role('button', /^إضافة (الفطور|الغداء|العشاء)/)).toHaveCount(21);
});

test('11. Daily pick', async ({ cook, page }) => {
  await page.clock.setFixedTime('2027-03-01T08:00:00+03:00');
  await cook.onboard();
  const first = await cook.all('daily-title').innerText();
  await page.clock.setFixedTime('2027-03-01T23:50:00+03:00');
  await page.reload();
  await expect(cook.all('daily-title')).toHaveText(first);
  await page.clock.setFixedTime('2027-03-02T00:10:00+03:00');
  await page.reload();
  await expect(cook.all('daily-title')).toBeVisible();
  await expect(cook.all('daily-title')).not.toHaveText(first);
});

test('12. Weekly plan', async ({ cook, page, request }) => {
  const three = needing(await wholeCatalogue(request), 'onion', 1, 'piece')
    .filter(({ baseServings }) => baseServings === 4)
    .slice(0, 3);
  await cook.onboard();
  await cook.tab('الخطة');
  for (const [position, meal] of ['الفطور', 'الغداء', 'العشاء'].entries()) {
    await cook.press(`إضافة ${meal} يوم السبت`);
    await cook.role('searchbox').fill(three[position].title);
    await cook.row(three[position].title).click();
  }
  await cook.press('إضافة الأسبوع إلى التسوق');
  await expect(cook.text('أُضيفت المكونات إلى قائمة التسوق')).toBeVisible();
  await page.setViewportSize({ width: 390, height: 5000 });
  await cook.tab('التسوق');

  // Each is planned for two: half an onion three times.
  const onion = cook.item('بصلة ونصف');
  await expect(onion).toHaveCount(1);
  for (const { title, ingredients } of three) {
    await expect(onion).toContainText(title);
    for (const { name } of ingredients.filter(({ foodId }) => foodId !== 'water'))
      await expect(cook.item(name).filter({ hasText: title }).first()).toBeVisible();
  }
});
