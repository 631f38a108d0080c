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

test('after a reload, a recipe leads back to the list that it was opened from', async ({ cook, page }) => {
  await cook.writeRecipe({ title: 'أرز أبيض' });
  await cook.row('أرز أبيض').click();
  await cook.press('ابدأ الطبخ');
  await page.reload();
  await cook.press('خروج مع حفظ التقدم');
  await cook.press('رجوع');
  await expect(cook.role('heading', 'وصفاتي')).toBeVisible();
});
