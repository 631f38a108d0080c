import { test as base, expect, type Locator, type Page } from '@playwright/test';

/** Does what a cook does, by the words on the screen. */
export class Cook {
  constructor(readonly page: Page) {}

  /** The screen in front: covered screens stay in the page, but inert. */
  private shown(locator: Locator) {
    return locator.and(this.page.locator(':not([inert] *)')).filter({ visible: true });
  }

  role(role: Parameters<Page['getByRole']>[0], name?: string | RegExp) {
    return this.shown(this.page.getByRole(role, { name, exact: true }));
  }

  text(text: string | RegExp) {
    return this.shown(this.page.getByText(text));
  }

  all(testId: string) {
    return this.shown(this.page.getByTestId(testId));
  }

  press(name: string | RegExp) {
    return this.role('button', name).last().click();
  }

  type(label: string, text: string) {
    return this.role('textbox', label).fill(text);
  }

  tab(name: string) {
    return this.role('tab', name).click();
  }

  async onboard({ allergens = [] as string[], hide = false } = {}) {
    await this.page.goto('/');
    for (const allergen of allergens) await this.role('checkbox', allergen).click();
    if (hide) await this.role('radio', 'إخفاؤها').click();
    await this.press('متابعة');
    await expect(this.all('daily-recipe')).toBeVisible();
  }

  async search(query: string) {
    await this.tab('البحث');
    await this.role('searchbox').fill(query);
  }

  row(title: string) {
    return this.all('recipe-row').filter({ has: this.page.getByText(title, { exact: true }) });
  }

  async open(id: string, people?: number) {
    await this.page.goto(`/recipe/${id}${people ? `?people=${people}` : ''}`);
    await expect(this.role('button', /^ابدأ الطبخ|^متابعة الطبخ/)).toBeVisible();
  }

  async openMine(name: string) {
    await this.tab('أنا');
    await this.tab('أنا');
    await this.press(name);
  }

  async morePeople(times: number) {
    for (let step = 0; step < times; step++) await this.press('زيادة العدد');
  }

  ingredient(name: string | RegExp) {
    return this.all('ingredient').filter({ hasText: name });
  }

  item(name: string | RegExp) {
    return this.all('shopping-item').filter({ hasText: name });
  }

  async addItem(name: string, amount = '', unit?: string, category?: string) {
    await this.press('إضافة غرض');
    await this.type('الاسم', name);
    await this.type('الكمية (اختيارية)', amount);
    if (unit) await this.role('radio', unit).click();
    if (category) await this.role('radio', category).click();
    await this.press('حفظ');
    await expect(this.role('dialog')).toHaveCount(0);
  }

  /** From the Plan tab. */
  async planSaturday(meal: string, title: string) {
    await this.press(`إضافة ${meal} يوم السبت`);
    await this.role('searchbox').fill(title);
    await this.row(title).click();
  }

  async writeRecipe({
    title,
    ingredient = 'أرز',
    step = 'نطبخه حتى ينضج',
    minutes = '',
  }: {
    title: string;
    ingredient?: string;
    step?: string;
    minutes?: string;
  }) {
    await this.openMine('وصفاتي');
    await this.press('وصفة جديدة');
    await this.type('العنوان', title);
    await this.type('المكوّن 1', ingredient);
    await this.type('الكمية', '٢');
    await this.type('الخطوة 1', step);
    await this.type('مؤقت بالدقائق (اختياري)', minutes);
    await this.press('حفظ');
    await expect(this.row(title)).toBeVisible();
  }

  /** Opens the recipe and goes to one of its steps. */
  async cookUpTo(id: string, step: number, people?: number) {
    await this.open(id, people);
    await this.press('ابدأ الطبخ');
    await this.press('إلى الخطوة الأولى');
    for (let at = 1; at < step; at++) await this.press('التالي');
  }

  /** The app's shell is cached once its worker controls the page. */
  waitForWorker() {
    return this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }
}

export const test = base.extend<{ cook: Cook }>({
  cook: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(new Cook(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
