import { expect, test } from './support/cook';

test.beforeEach(({ cook }) => cook.onboard());

test('a double tap on Save does not press the tab beneath', async ({ cook }) => {
  await cook.openMine('وصفاتي');
  await cook.press('وصفة جديدة');
  await cook.type('العنوان', 'عدس');
  await cook.type('المكوّن 1', 'عدس');
  await cook.type('الخطوة 1', 'نطبخه');
  await cook.role('button', 'حفظ').dblclick({ delay: 200 });
  await expect(cook.role('tab', 'أنا')).toHaveAttribute('aria-selected', 'true');
  await expect(cook.row('عدس')).toBeVisible();
});

test('a double tap shops, turns a page and starts a timer once, but counts twice on the stepper', async ({ cook }) => {
  await cook.open('chicken-mandi');
  await cook.role('button', 'زيادة العدد').dblclick();
  await cook.role('button', 'إلى التسوق').dblclick();
  await cook.press('ابدأ الطبخ');
  await cook.press('إلى الخطوة الأولى');
  await cook.role('button', 'التالي').dblclick();
  await expect(cook.role('heading', 'الخطوة 2 من 8')).toBeVisible();
  await cook.role('button', 'تشغيل').dblclick();
  await expect(cook.role('button', 'إيقاف مؤقت')).toBeVisible();
  await cook.press('خروج مع حفظ التقدم');
  await expect(cook.role('button', 'متابعة الطبخ لـ4 أشخاص')).toBeVisible();
  await cook.press('رجوع');
  await cook.tab('التسوق');
  await expect(cook.item('1.2 كغ')).toContainText('دجاج');
});

test('a timer that ends behind a sheet is stopped with one tap, and the sheet stays', async ({ cook, page }) => {
  await page.clock.install();
  await cook.cookUpTo('chicken-mandi', 2);
  await cook.press('تشغيل');
  await cook.press('كل الخطوات');
  await cook.press('المكونات');
  await page.clock.fastForward('21:00');
  await cook.press('إيقاف الرنين');
  await expect(cook.role('alert')).toHaveCount(0);
  await expect(cook.role('dialog')).toBeVisible();
});

test('a passing message moves no row or button, and stays on its own screen', async ({ cook }) => {
  await cook.tab('التسوق');
  await cook.addItem('خبز');
  const controls = [cook.role('checkbox').first(), cook.role('button', 'مشاركة')];
  const places = () => Promise.all(controls.map((each) => each.boundingBox()));
  await cook.press('إغلاق');
  const before = await places();
  await cook.addItem('لبن');
  await cook.press(/^حذف.*لبن/);
  await expect(cook.role('button', 'تراجع')).toBeVisible();
  expect(await places()).toEqual(before);
  await cook.page.waitForTimeout(1000);
  await cook.tab('الخطة');
  await expect(cook.role('button', 'تراجع')).toHaveCount(0, { timeout: 2000 });
});

test('an ended timer sounds until it is stopped', async ({ cook, page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      Object.assign(window, { bell: this });
      return play.call(this);
    };
  });
  const isSounding = () => page.evaluate('!!window.bell && !bell.paused && bell.played.length > 0');
  await page.clock.install();
  await cook.cookUpTo('chicken-mandi', 2);
  await cook.press('تشغيل');
  await page.clock.fastForward('21:00');
  await expect.poll(isSounding).toBe(true);
  await cook.press('إيقاف الرنين');
  await expect.poll(isSounding).toBe(false);
});
