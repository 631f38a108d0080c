import { expect, test } from './support/cook';

test.beforeEach(({ cook }) => cook.onboard());

test('after a reload, Import still has its text and leads back to My Recipes', async ({ cook, page }) => {
  await cook.openMine('وصفاتي');
  await cook.press('استيراد');
  await cook.role('textbox').fill('شاي بالنعناع');
  await page.reload();
  await expect(cook.role('textbox')).toHaveValue('شاي بالنعناع');
  await cook.press('رجوع');
  await expect(cook.role('heading', 'وصفاتي')).toBeVisible();
  await cook.press('رجوع');
  await expect(cook.role('heading', 'أنا')).toBeVisible();
});

test('after a reload, the step list opens at the step to do and leads back to its recipe', async ({ cook, page }) => {
  await cook.cookUpTo('chicken-mandi', 1);
  await cook.press('كل الخطوات');
  for (const step of [1, 2, 3]) await cook.role('checkbox', `الخطوة ${step}`).click();
  await page.reload();
  await expect(cook.role('checkbox', 'الخطوة 4')).toBeInViewport();
  await expect(cook.role('checkbox', 'الخطوة 1')).not.toBeInViewport();
  await cook.press('خروج مع حفظ التقدم');
  await expect(cook.role('heading', 'مندي الدجاج')).toBeVisible();
  await cook.press('رجوع');
  await expect(cook.all('daily-recipe')).toBeVisible();
});

test('a count changed on a page opened for another is the one that a reload shows', async ({ cook, page }) => {
  await cook.open('chicken-mandi', 4);
  await cook.morePeople(2);
  await expect(page).toHaveURL(/people=6$/);
  await expect(cook.role('button', 'زيادة العدد')).toBeFocused();
  await page.reload();
  await expect(cook.text(/^6 أشخاص$/)).toBeVisible();
});

test('a double tap on Save does not press the tab beneath, and one on the stepper counts twice', async ({ cook }) => {
  await cook.writeRecipe({ title: 'أرز أبيض' });
  await cook.press('وصفة جديدة');
  await cook.type('العنوان', 'عدس');
  await cook.type('المكوّن 1', 'عدس');
  await cook.type('الخطوة 1', 'نطبخه');
  await cook.role('button', 'حفظ').dblclick({ delay: 150 });
  await cook.row('عدس').click();
  await cook.role('button', 'زيادة العدد').dblclick();
  await expect(cook.text(/^4 أشخاص$/)).toBeVisible();
});

test('a passing message neither covers nor moves a row or a button', async ({ cook }) => {
  await cook.open('chicken-mandi');
  await cook.press('إلى التسوق');
  await cook.press('رجوع');
  await cook.tab('التسوق');
  const places = () =>
    Promise.all([cook.role('checkbox').first(), cook.role('button', 'مشاركة')].map((each) => each.boundingBox()));
  await expect(cook.role('button', 'تراجع')).toBeVisible();
  const withMessage = await places();
  await cook.role('checkbox').first().click({ timeout: 1000 });
  await cook.press('إغلاق');
  await expect(cook.role('button', 'تراجع')).toHaveCount(0);
  expect(await places()).toEqual(withMessage);
});
