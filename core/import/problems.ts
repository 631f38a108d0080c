import type { ImportError } from '../own/imported';

export const MAX_LETTERS = 100_000;
export const MAX_LINES = 2000;
export const MAX_INGREDIENTS = 200;
export const MAX_STEPS = 200;
export const MAX_NESTING = 32;

function fault(field: ImportError['field'], message: string): ImportError {
  return { field, message };
}

/** Every reason for which an import is refused. */
export const PROBLEMS = {
  empty: fault('file', 'لا يوجد نص. الصق الوصفة أو اختر ملفًا.'),
  tooLarge: fault('file', 'حجم الوصفة أكبر من 1 ميغابايت.'),
  tooLong: fault('file', `نص الوصفة أطول من ${MAX_LETTERS} حرف. انسخ وصفة واحدة فقط.`),
  tooManyLines: fault('file', `النص أطول من ${MAX_LINES} سطر. انسخ وصفة واحدة فقط.`),
  notText: fault('file', 'الملف ليس نصًا بترميز UTF-8. احفظه بهذا الترميز، أو انسخ نصه والصقه.'),
  link: fault('file', 'هذا رابط، والتطبيق لا يفتح الروابط. انسخ نص الوصفة من الصفحة والصقه.'),
  brokenJson: fault('file', 'صيغة JSON غير سليمة: الملف ناقص أو فيه خطأ في الأقواس أو الفواصل.'),
  tooDeep: fault('file', `بيانات JSON متداخلة في أكثر من ${MAX_NESTING} مستوى.`),
  noRecipe: fault('file', 'لا توجد وصفة في بيانات JSON.'),
  title: fault('title', 'اسم الوصفة يجب أن يكون نصًا.'),
  servings: fault('baseServings', 'عدد الأشخاص يجب أن يكون عددًا صحيحًا من 1 إلى 50.'),
  noIngredients: fault('ingredients', 'لم نجد المكونات. اكتب كل مكوّن في سطر تحت كلمة «المكونات».'),
  noSteps: fault('steps', 'لم نجد الخطوات. اكتبها تحت عبارة «طريقة التحضير».'),
  emptyIngredients: fault('ingredients', 'قائمة المكونات فارغة أو غير موجودة.'),
  emptySteps: fault('steps', 'قائمة الخطوات فارغة أو غير موجودة.'),
  tooManyIngredients: fault('ingredients', `المكونات أكثر من ${MAX_INGREDIENTS}.`),
  tooManySteps: fault('steps', `الخطوات أكثر من ${MAX_STEPS}.`),
  namelessIngredient: (position: number): ImportError => fault('ingredients', `المكوّن رقم ${position} بلا اسم.`),
  badAmount: (position: number): ImportError =>
    fault('ingredients', `كمية المكوّن رقم ${position} ليست عددًا أكبر من صفر.`),
  textlessStep: (position: number): ImportError => fault('steps', `الخطوة رقم ${position} بلا نص.`),
};
