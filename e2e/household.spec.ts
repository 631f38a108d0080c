import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { Cook, expect, test } from './support/cook';

async function pick(cook: Cook, button: string, file: { name: string; mimeType: string; buffer: Buffer }) {
  const chooser = cook.page.waitForEvent('filechooser');
  await cook.press(button);
  await (await chooser).setFiles(file);
}

const json = (content: string | Buffer) => ({
  name: 'file.json',
  mimeType: 'application/json',
  buffer: Buffer.from(content),
});

const SPEC_RECORD = JSON.stringify({
  id: 'r_1042',
  source: 'catalog',
  title: 'Chicken Mandi',
  cuisine: 'yemeni',
  difficulty: 'intermediate',
  baseServings: 4,
  prepMinutes: 20,
  cookMinutes: 60,
  imageUrl: 'https://api.example/media/r_1042.jpg',
  ingredients: [
    { id: 'i1', name: 'Rice', normalizedName: 'rice', amount: 500, unit: 'g', allergenTags: [], category: 'pantry' },
  ],
  steps: [{ index: 0, text: 'Wash the rice', timerSeconds: null }],
  updatedAt: '2024-05-01T00:00:00Z',
});

test('a record fills the Editor alike, pasted or picked; a bad one names its fault and saves nothing', async ({
  cook,
  page,
}) => {
  const fields = () => cook.role('textbox').evaluateAll((all) => all.map((each) => (each as HTMLInputElement).value));
  await cook.onboard();
  await page.goto('/import');
  await pick(cook, 'اختيار ملف', json(JSON.stringify({ ...JSON.parse(SPEC_RECORD), steps: [] })));
  await expect(cook.text(/تعذّرت قراءة هذه الوصفة\s+الخطوات:/)).toBeVisible();
  await pick(cook, 'اختيار ملف', json(' '.repeat(1024 * 1024 + 1)));
  await expect(cook.text(/أكبر من 1 ميغابايت/)).toBeVisible();
  expect(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => /^saved\/(drafts|recipes)/.test(key))),
  ).toEqual([]);

  await pick(cook, 'اختيار ملف', json(`\ufeff${SPEC_RECORD}`));
  await expect(cook.role('textbox', 'العنوان')).toHaveValue('Chicken Mandi');
  const picked = await fields();
  expect(picked).toEqual(expect.arrayContaining(['Rice', '500', 'Wash the rice']));
  await page.goto('/import');
  await cook.type('نص الوصفة', SPEC_RECORD);
  await cook.press('قراءة النص');
  await expect.poll(fields).toEqual(picked);
});

test('the Editor shows errors at their fields, tags as the cook types, and keeps a draft', async ({ cook, page }) => {
  await cook.onboard({ allergens: ['السمسم'] });
  await cook.openMine('وصفاتي');
  await cook.press('وصفة جديدة');
  await cook.press('حفظ');
  await expect(cook.role('alert')).toHaveText(['العنوان من حرفين إلى 120 حرفًا', 'اسم المكوّن مطلوب', 'نص الخطوة مطلوب']);
  await cook.type('العنوان', '<b>صلصتي</b>');
  await cook.type('الخطوة 1', 'نخلط');
  await cook.type('المكوّن 1', 'طحينه');
  await expect(cook.all('ingredient-tags')).toHaveText('يحتوي على السمسم');
  await cook.type('المكوّن 1', 'خلطة جدتي');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('خلطة جدتي');

  await page.reload();
  await cook.press('حفظ');
  await expect(cook.row('<b>صلصتي</b>')).toContainText('لم يُفحص');
  await cook.row('<b>صلصتي</b>').click();
  await cook.press('تعديل');
  await page.reload();
  await cook.all('ingredient-tags').click();
  await cook.role('checkbox', /راجعتُ هذا المكوّن/).click();
  await cook.press('إغلاق');
  await cook.press('حفظ');
  await expect(cook.all('allergy-banner')).toContainText('لا شيء من حساسياتك');
});

test('a backup carries allergies, recipes and photos to another device', async ({ cook, page, browser }) => {
  const photo = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'tomato' } })
    .jpeg()
    .toBuffer();
  await cook.onboard({ allergens: ['البيض'] });
  await cook.writeRecipe({ title: 'عجة أمي', ingredient: 'بيض' });
  await cook.row('عجة أمي').click();
  await cook.press('تعديل');
  await pick(cook, 'المعرض', { name: 'dish.jpg', mimeType: 'image/jpeg', buffer: photo });
  await expect(cook.role('button', 'إزالة الصورة')).toBeVisible();
  await cook.press('حفظ');
  await expect(cook.text('حُفظت الوصفة')).toBeVisible();
  await page.goto('/me/settings');
  const download = page.waitForEvent('download');
  await cook.press('حفظ بياناتي في ملف');
  const file = readFileSync(await (await download).path());

  const other = new Cook(await browser.newPage());
  await other.onboard();
  await other.openMine('الإعدادات');
  await pick(other, 'استعادة من ملف', json(file.subarray(0, file.length - 40)));
  await expect(other.text(/لم يتغير شيء/)).toBeVisible();
  await pick(other, 'استعادة من ملف', json(file));
  await expect(other.text('استُعيدت بياناتك')).toBeVisible();
  await other.openMine('وصفاتي');
  await expect(other.row('عجة أمي')).toContainText('يحتوي على البيض');
  await expect(other.row('عجة أمي').locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await other.page.close();
});

test('a shopping item is edited, swiped away and brought back', async ({ cook, page }) => {
  await cook.onboard();
  await cook.tab('التسوق');
  await cook.addItem('حليب', '750', 'مليلتر');
  await cook.addItem('حَليب', '٠٫٥', 'لتر');
  await expect(cook.all('shopping-item')).toHaveText([/1\.25 لتر/]);
  await cook.press('تعديل حليب');
  await cook.type('الكمية (اختيارية)', '2');
  await cook.role('radio', 'أخرى').click();
  await cook.press('حفظ');
  await expect(cook.role('heading', 'أخرى')).toBeVisible();

  const { y, height } = (await cook.item('2 لتر').boundingBox())!;
  await page.mouse.move(320, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(130, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(cook.text('قائمتك فارغة')).toBeVisible();
  await cook.press('تراجع');
  await expect(cook.role('checkbox', /حليب.*2 لتر/)).not.toBeChecked();
});

test('a recipe added twice by mistake is taken back once', async ({ cook, page }) => {
  await cook.onboard();
  await cook.open('chicken-mandi', 4);
  await cook.press('إلى التسوق');
  await cook.press('إلى التسوق');
  await cook.press('تراجع');
  await page.goto('/shopping');
  await expect(cook.role('checkbox', /^دجاج/)).toContainText('1.2 كغ');
});

test('two tabs lose none of each other’s changes', async ({ cook, context }) => {
  await cook.onboard();
  const second = new Cook(await context.newPage());
  await second.page.goto('/me/settings');
  await cook.tab('التسوق');
  await cook.addItem('خبز');
  await second.role('checkbox', 'السمسم').click();
  await second.tab('التسوق');
  await second.addItem('جبن');
  await expect(cook.all('shopping-item')).toHaveCount(2);
  await cook.search('حمص بالطحينة');
  await expect(cook.all('recipe-row').first()).toContainText('السمسم');
  await second.page.reload();
  await expect(second.all('shopping-item')).toHaveCount(2);
});

test('a week that cannot all be had says which recipe was left out', async ({ cook, page }) => {
  await cook.onboard();
  await cook.tab('الخطة');
  await cook.planSaturday('الغداء', 'تبولة');
  await cook.planSaturday('العشاء', 'بقلاوة');
  await page.context().route('**/recipes/baklava', (route) => route.fulfill({ status: 500 }));
  await cook.press('إضافة الأسبوع إلى التسوق');
  await expect(cook.text(/لتعذّر جلبها: بقلاوة\./)).toBeVisible();
  await cook.tab('التسوق');
  await expect(cook.item('تبولة').first()).toBeVisible();
});

test('the browser’s Back closes a sheet and stays on the screen, and what was typed comes back', async ({
  cook,
  page,
}) => {
  await cook.onboard();
  await cook.tab('التسوق');
  await cook.press('إضافة غرض');
  await cook.type('الاسم', 'زعتر');
  // Not `goBack`, which waits for a navigation.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await expect(cook.role('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(/shopping$/);

  await cook.press('إضافة غرض');
  await expect(cook.role('textbox', 'الاسم')).toHaveValue('زعتر');
  await cook.press('حفظ');
  await cook.press('إضافة غرض');
  await expect(cook.role('textbox', 'الاسم')).toHaveValue('');
});

test('a short drag neither deletes nor ticks an item, and a finger’s swipe deletes it', async ({ cook, page }) => {
  await cook.onboard();
  await cook.tab('التسوق');
  await cook.addItem('خبز');
  const y = (await cook.item('خبز').boundingBox())!.y + 20;
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(250, y, { steps: 5 });
  await page.mouse.up();
  await expect(cook.role('checkbox', 'خبز')).not.toBeChecked();
  await cook.role('checkbox', 'خبز').tap();
  await expect(cook.role('checkbox', 'خبز')).toBeChecked();

  const browser = await page.context().newCDPSession(page);
  for (const x of [150, 180, 220, 280, 320])
    await browser.send('Input.dispatchTouchEvent', {
      type: x === 150 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(cook.text('قائمتك فارغة')).toBeVisible();
});

test('the plan opens at today, and a slot’s recipe leads back to it after a reload', async ({ cook, page }) => {
  await page.clock.setFixedTime('2027-01-13T12:00:00+03:00');
  await cook.onboard();
  await cook.tab('الخطة');
  await expect(cook.role('heading', /^الأربعاء/)).toBeInViewport();
  await expect(cook.role('heading', /^السبت/)).not.toBeInViewport();
  await cook.press('الأسبوع التالي');
  await expect(cook.role('heading', /^السبت/)).toBeInViewport();
  await cook.press('الأسبوع السابق');

  await cook.press('إضافة الغداء يوم الأربعاء');
  await cook.role('searchbox').fill('تبولة');
  await cook.row('تبولة').click();
  await cook.press(/^الغداء.*تبولة/);
  await page.reload();
  await cook.morePeople(1);
  await cook.press('رجوع');
  await expect(cook.role('button', /^الغداء.*3.*تبولة/)).toBeInViewport();
});

test('a sheet’s button stays in view on a small phone, and covers no choice where there is room', async ({
  cook,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await cook.onboard();
  await cook.tab('البحث');
  await cook.press('التصفية');
  await expect(cook.role('button', 'عرض النتائج')).toBeInViewport({ ratio: 1 });
  await expect(cook.role('radio', 'صلصة')).not.toBeInViewport();

  await page.setViewportSize({ width: 390, height: 844 });
  await cook.open('chicken-mandi');
  await cook.press('إلى الخطة');
  await expect(cook.role('radio', 'العشاء')).toBeInViewport({ ratio: 1 });
  const gap = async () => {
    const choice = (await cook.role('radio', 'العشاء').boundingBox())!;
    return (await cook.role('button', /^إضافة إلى الخطة/).boundingBox())!.y - choice.y - choice.height;
  };
  await expect.poll(gap).toBeGreaterThan(0);
});
