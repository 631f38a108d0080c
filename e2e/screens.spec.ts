import AxeBuilder from '@axe-core/playwright';

import { expect, test, type Cook } from './support/cook';

/** Visits every screen and sheet, calling `look` at each. */
async function tour(cook: Cook, look: (name: string) => Promise<void>) {
  const { page } = cook;
  const sheet = async (opener: string | RegExp, name: string) => {
    await cook.press(opener);
    await expect(cook.role('dialog')).toBeVisible();
    await look(name);
    await page.keyboard.press('Escape');
    await expect(cook.role('dialog')).toHaveCount(0);
  };
  const lower = (text: string | RegExp) =>
    cook
      .text(text)
      .first()
      .evaluate((element) => element.scrollIntoView());

  await page.goto('/');
  await cook.role('checkbox', 'المكسرات').click();
  await cook.role('checkbox', 'الألبان').click();
  await look('welcome');
  await cook.press('متابعة');
  await expect(cook.all('daily-recipe')).toBeVisible();
  await look('home');
  await lower('سهلة للمبتدئين');
  await look('home-rows');

  await cook.tab('التسوق');
  await look('shopping-empty');
  await cook.search('دجاج');
  await look('search');
  await sheet('التصفية', 'filters');
  await cook.role('switch', 'بالمكونات').click();
  await cook.role('searchbox').fill('بندورة، بيض');
  await page.keyboard.press('Enter');
  await cook.role('searchbox').fill('بص');
  await look('pantry');

  await cook.open('chicken-mandi', 6);
  await look('detail');
  await cook.role('radio', 'زيت نباتي').click();
  await lower('تنبيه حساسية');
  await look('detail-fit');
  for (const omission of await cook.role('radio', 'الاستغناء عنه').all()) await omission.click();
  await lower('معدَّلة لتجنّب');
  await look('detail-mended');
  await lower('إلى التسوق');
  await look('detail-ingredients');
  await lower('لماذا مستواها');
  await look('detail-steps');
  await cook.role('switch', 'المفضلة').click();
  await cook.press('إلى التسوق');
  await cook.press('إلى الخطة');
  await look('plan-sheet');
  await cook.press(/^إضافة إلى الخطة/);
  await cook.press('إغلاق');

  await cook.press('ابدأ الطبخ');
  await look('checklist');
  await cook.press('إلى الخطوة الأولى');
  await cook.press('تشغيل');
  await cook.press('إغلاق');
  await cook.role('checkbox', 'تم').click();
  await cook.press('التالي');
  await cook.press('التالي');
  await look('step');
  await sheet(/^شرح/, 'technique');
  await cook.press(/^الخطوة 1/);
  await look('step-of-timer');
  await cook.press('العودة إلى الخطوة 3');
  await cook.press('كل الخطوات');
  await look('all-steps');
  await sheet('المكونات', 'ingredients');
  await cook.press('خروج مع حفظ التقدم');
  await look('detail-cooking');
  await sheet('البدء من جديد أو الإلغاء', 'resume');
  await cook.press('رجوع');

  await cook.tab('الخطة');
  await lower('مندي الدجاج');
  await look('plan');
  await sheet('نقل مندي الدجاج', 'move');
  await cook.press('تنزيل الوصفات');
  await cook.press('إغلاق');
  await page.context().setOffline(true);
  await cook.tab('الرئيسية');
  await lower(/^متاحة دون اتصال/);
  await look('home-offline');
  await page.context().setOffline(false);
  await cook.tab('الخطة');
  await cook.press('إضافة الأسبوع إلى التسوق');
  await cook.press('إغلاق');
  await cook.press(/^إضافة الفطور يوم السبت/);
  await look('choose');
  await cook.all('recipe-row').first().click();
  await look('plan-changed');
  await sheet('تحديث قائمة التسوق', 'week-again');
  await cook.tab('التسوق');
  await look('shopping');
  await sheet('إضافة غرض', 'item');
  await cook.tab('أنا');
  await look('me');
  for (const [link, name] of [
    ['المفضلة', 'favorites'],
    ['سجل الطبخ', 'history'],
    ['عن التطبيق', 'about'],
    ['الإعدادات', 'settings'],
  ]) {
    await cook.openMine(link);
    await look(name);
  }
  await cook.role('radio', 'إخفاؤها').click();
  await lower('المظهر');
  await look('settings-data');
  await cook.search('بقلاوة');
  await look('search-hidden');
  await sheet('إظهار', 'show-hidden');
  await cook.role('switch', 'بالمكونات').click();
  await look('pantry-empty');
  await cook.openMine('وصفاتي');
  await look('my-recipes');
  await cook.press('استيراد');
  await cook.type('نص الوصفة', '{"title": "كعك", "steps": []}');
  await cook.press('قراءة النص');
  await look('import');
  await cook.type(
    'نص الوصفة',
    'كيك البرتقال\nالمقادير:\n٣ بيضات\nكوبان دقيق\nكوب خلطة جدتي\nالطريقة:\nنخلط الكل ونخبزه ٤٠ دقيقة',
  );
  await cook.press('قراءة النص');
  await look('editor');
  await lower('المكوّن 2');
  await look('editor-ingredients');
  await sheet(/^لم يُفحص/, 'tags');

  await page.clock.setFixedTime(Date.now() + 65 * 60_000);
  await page.goto('/');
  await expect(cook.role('button', 'إيقاف الرنين')).toBeVisible();
  await look('alarm');
  await cook.tab('البحث');
  await sheet('التصفية', 'alarm-over-sheet');
}

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const colorScheme of ['light', 'dark'] as const) {
  for (const viewport of SIZES) {
    test.describe(`${colorScheme} at ${viewport.width}`, () => {
      test.use({ colorScheme, viewport, reducedMotion: 'reduce' });

      test('every screen passes axe, fits the width and has no English', async ({ cook, page }) => {
        test.setTimeout(480_000);
        await tour(cook, async (name) => {
          await page.waitForTimeout(process.env.SCREENSHOTS ? 1200 : 250);
          if (process.env.SCREENSHOTS)
            await page.screenshot({ path: `${process.env.SCREENSHOTS}/${colorScheme}-${viewport.width}-${name}.png` });
          const { violations } = await new AxeBuilder({ page }).analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
              name,
            )
            .toEqual([]);
          expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(viewport.width);
          expect.soft((await page.locator('body').innerText()).match(/[a-z]{2,}/g), name).toBeNull();
        });
      });
    });
  }
}
