import type { Locator } from '@playwright/test';

import { expect, test } from './support/cook';

/** The characters of an element in the order in which they stand on screen, from the left. */
function asDrawn(locator: Locator) {
  return locator.evaluate((element) => {
    const node = element.firstChild as Text;
    const leftOf = (at: number) => {
      const range = new Range();
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      return range.getBoundingClientRect().left;
    };
    return [...node.data]
      .map((letter, at) => ({ letter, left: leftOf(at) }))
      .filter(({ letter }) => !/\p{Cf}/u.test(letter))
      .sort((a, b) => a.left - b.left)
      .map(({ letter }) => letter)
      .join('');
  });
}

test('from onboarding through a cooked dish to "Recently cooked"', async ({ cook, page }) => {
  await page.goto('/');
  await cook.press('تخطٍّ');
  await expect(cook.text('اطبخ وصفتك الأولى لتراها هنا')).toBeVisible();
  await cook.search('تبوله');
  await cook.row('تبولة').click();
  await cook.morePeople(3);
  await cook.press('ابدأ الطبخ');
  await cook.press('إلى الخطوة الأولى');
  const steps = Number(await cook.role('progressbar', /^أُنجز/).getAttribute('aria-valuemax'));
  for (let step = 1; step <= steps; step++) {
    await expect(cook.role('heading', `الخطوة ${step} من ${steps}`)).toBeVisible();
    await cook.role('checkbox', 'تم').click();
    if (step < steps) await cook.press('التالي');
  }
  await expect(cook.role('heading', 'تبولة')).toBeVisible();
  await expect(cook.text('5 أشخاص')).toBeVisible();
  await cook.press('إغلاق');
  await cook.press('رجوع');
  await cook.tab('الرئيسية');
  await expect(cook.all('dish-card').first()).toContainText('تبولة');
  await cook.openMine('سجل الطبخ');
  await expect(cook.all('recipe-row')).toHaveText([/تبولة[^]*5 أشخاص/]);
});

test('a swap reaches the list, the step and the shopping, and lapses with a new allergy', async ({ cook, page }) => {
  await cook.onboard({ allergens: ['الألبان'], hide: true });
  await cook.open('baklava');
  await cook.role('radio', 'زبدة خالية من الحليب').click();
  await expect(cook.all('allergy-banner')).toContainText('زبدة خالية من الحليب بدلًا من سمن');
  await expect(cook.text(/ما بقي من السمن \(البديل: زبدة خالية من الحليب\)/)).toBeVisible();
  await cook.press('إلى التسوق');
  await page.goto('/shopping');
  await expect(cook.item('زبدة خالية من الحليب')).toHaveCount(1);
  await expect(cook.item('سمن')).toHaveCount(0);

  await cook.openMine('الإعدادات');
  await cook.role('checkbox', 'الصويا').click();
  await cook.tab('التسوق');
  await expect(cook.item('زبدة خالية من الحليب')).toContainText('الصويا');
  await cook.open('baklava');
  await expect(cook.text(/أُلغي البديل.*زبدة خالية من الحليب/)).toBeVisible();
  await expect(cook.all('allergy-banner')).toContainText('موجود في: سمن');
  await expect(cook.text(/البديل:/)).toHaveCount(0);
});

test('two dishes keep their steps, marks and timers through a restart', async ({ cook, page }) => {
  await cook.onboard();
  await cook.cookUpTo('baklava', 1);
  await cook.press('تشغيل');
  await expect(cook.text(/الإشعارات متوقفة/)).toBeVisible();
  await cook.cookUpTo('chicken-mandi', 2, 8);
  await expect(cook.ingredient('أرز بسمتي')).toContainText('1 كغ');
  await cook.press('تشغيله الآن');
  await expect(cook.text(/الإشعارات متوقفة/)).toHaveCount(0);
  await cook.role('checkbox', 'تم').click();

  await page.reload();
  await expect(cook.role('checkbox', 'تم')).toBeChecked();
  await expect(cook.role('button', 'عدد الأشخاص: 8')).toBeVisible();
  const timers = cook.role('group', 'المؤقتات').getByRole('button', { name: /الخطوة \d/ });
  await expect(timers).toHaveCount(2);
  await timers.filter({ hasText: 'بقلاوة' }).click();
  await expect(cook.text(/نغلي السكر/)).toBeVisible();
  await cook.press('كل الخطوات');
  await cook.press('إنهاء');
  await cook.press('إنهاء وإيقاف المؤقتات');
  await expect(cook.role('heading', 'بقلاوة')).toBeVisible();
  await page.goto('/');
  await expect(timers).toHaveText([/مندي الدجاج/]);
  await cook.press('متابعة طبخ مندي الدجاج');
  await expect(cook.role('heading', /^الخطوة 2 من/)).toBeVisible();
});

test('a timer reset by a slip of the hand comes back', async ({ cook }) => {
  await cook.onboard();
  await cook.cookUpTo('chicken-mandi', 1);
  await cook.press('تشغيل');
  await cook.press('إعادة ضبط');
  await expect(cook.role('group', 'المؤقتات').getByRole('button')).toHaveText([/^بدء مؤقت/]);
  await cook.press('تراجع');
  await expect(cook.role('button', 'إيقاف مؤقت')).toBeVisible();
});

test('numbers keep their order in Arabic lines', async ({ cook }) => {
  await cook.onboard();
  await cook.open('chicken-mandi', 10);
  expect(await asDrawn(cook.text('1.25 كغ'))).toContain('1.25');
  expect(await asDrawn(cook.text('10+'))).toContain('10+');
  await cook.cookUpTo('chicken-mandi', 3);
  expect(await asDrawn(cook.text('08:00'))).toBe('08:00');
});

test('a swipe to the right turns the page', async ({ cook, page }) => {
  await cook.onboard();
  await cook.cookUpTo('tabbouleh', 1);
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 80, y: 300 }] });
  for (const x of [140, 200, 260])
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: 300 }] });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(cook.role('heading', /^الخطوة 2 من/)).toBeVisible();
});

test('Cooking Mode works by keyboard alone', async ({ cook, page }) => {
  const reach = async (target: Locator, key: string) => {
    for (let tabs = 0; tabs < 80 && !(await target.evaluate((element) => element === document.activeElement)); tabs++)
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  };
  await cook.onboard();
  await cook.open('chicken-mandi');
  await reach(cook.role('button', 'ابدأ الطبخ'), 'Enter');
  await reach(cook.role('button', 'إلى الخطوة الأولى'), 'Enter');
  await reach(cook.role('button', 'تشغيل'), 'Enter');
  await expect(cook.role('button', 'إيقاف مؤقت')).toBeVisible();
  await reach(cook.role('checkbox', 'تم'), 'Space');
  await expect(cook.role('progressbar', /^أُنجز/)).toHaveAttribute('aria-valuenow', '1');
  await reach(cook.role('button', 'التالي'), 'Enter');
  await expect(cook.role('heading', /^الخطوة 2 من/)).toBeVisible();
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`Cooking Mode is whole at 200% text, ${viewport.width} wide`, async ({ cook, page }) => {
    await page.setViewportSize(viewport);
    await cook.onboard({ allergens: ['الألبان'] });
    await cook.cookUpTo('chicken-mandi', 3);
    await cook.press('تشغيله الآن');
    await cook.press('إغلاق');
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect(cook.text(/نشوّح البصل/)).toHaveCSS('font-size', '52px');
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/large-${viewport.width}-step.png` });
    for (const name of ['السابق', 'التالي']) await expect(cook.role('button', name)).toBeInViewport({ ratio: 1 });
    const overflowing = await page
      .locator('[dir]:not([inert] *)')
      .evaluateAll((all) =>
        all
          .filter(
            (each) => each.getBoundingClientRect().left < -1 || each.getBoundingClientRect().right > innerWidth + 1,
          )
          .map((each) => each.textContent),
      );
    expect(overflowing).toEqual([]);
    await cook.role('button', 'تشغيل').scrollIntoViewIfNeeded();
    await expect(cook.role('button', 'تشغيل')).toBeInViewport({ ratio: 1 });
  });
}

test('the list opens at the current step, and a look at the ingredients keeps it', async ({ cook }) => {
  await cook.onboard();
  await cook.cookUpTo('chicken-mandi', 6, 8);
  await cook.press('كل الخطوات');
  await expect(cook.role('checkbox', 'الخطوة 6')).toBeInViewport();
  await cook.press('المكونات');
  await expect(cook.role('dialog').getByRole('checkbox', { name: /^دجاج/ })).toContainText('2.4 كغ');
  await cook.press('إغلاق');
  await cook.press('خطوة بخطوة');
  await expect(cook.role('heading', 'الخطوة 6 من 8')).toBeVisible();
});

test('from dish to dish: a timer opens its step with a way back, and leaving opens that dish’s page', async ({
  cook,
  page,
}) => {
  await cook.onboard();
  await cook.cookUpTo('chicken-mandi', 2);
  await cook.press('تشغيل');
  await cook.press('التالي');
  await cook.cookUpTo('hummus', 2);
  await cook.press(/^مندي الدجاج.*الخطوة 2/);
  await expect(cook.role('heading', 'الخطوة 2 من 8')).toBeVisible();
  await cook.press('العودة إلى الخطوة 3');
  await expect(cook.role('heading', 'الخطوة 3 من 8')).toBeVisible();
  await expect(cook.role('button', /^العودة إلى/)).toBeHidden();
  await cook.press(/^حمص/);
  await expect(cook.role('heading', /^الخطوة 2 من/)).toBeVisible();
  await cook.press(/^مندي الدجاج/);
  await cook.press('خروج مع حفظ التقدم');
  await expect(page).toHaveURL(/recipe\/chicken-mandi/);
});

test('the stepper keeps the keyboard’s focus at its end', async ({ cook, page }) => {
  await cook.onboard();
  await cook.open('hummus', 9);
  const more = cook.role('button', 'زيادة العدد');
  await more.press('Enter');
  await expect(more).toBeDisabled();
  await page.keyboard.press('Enter');
  await expect(more).toBeFocused();
  await expect(cook.text(/^10 أشخاص/)).toBeVisible();
});
