/**
 * Roots of what is done to an ingredient without adding another. Dialects build the same few patterns on them, so
 * the words are derived here and not listed. سمن, بيض, حشو and their like must stay out.
 */
const ROOTS = `
  قطع فرم طحن بشر برش هرس جرش قشر غسل نقع سلق حمص حمر طبخ خفق نخل عصر نظف نضف نزع سحب فتت فرك كسر شرح شقق فتح فرغ حفر قور ضرب
  مزج خلط برد سخن فور شوح حكك قصص فصص فصل قسم سحق سحن درس نشف بخر فكك قطف فرد بلل رقد قلب ذبل دبل دخن ملح ركز خفف عقم قطر ضغط
  خرط صحن دعك هشم نسل نتف سلخ قمع ثرم جفف صبر جمد ثلج تلج فرز سيح دوب ذوب ترك حضر جهز ربط ثقب خرم شرط رطب عسل قشد شخل فيح صول
  عكب كعب كور برم رقق نعم خشن كبس سقع شطف نقر قرم فلق شطر حرق حرك دقق لفف رصص صفف رشش صبب سكب وزع زين غمر غمس غطس نفخ خمر
  حفظ خزن علب غلف كثف تخن ثخن لين سيل عطر لون تقل ثقل طيب نكه شكل صغر كبر وزن عير هبل شحر نصف ربع نضج جمع لمع طلع نزل
  شطب فتل قمر دبس شمخ ريش صلص سمط شلض حمس فرش نقش قرض
`;

/** 1, 2 and 3 stand for the letters of a root: مقطع، مقطوع، متقطع، تقطيع، يقطع، بنقطع، اقطعي. */
const PATTERNS = 'م123 م12و3 مت123 ت12ي3 ي123 ت123 ن123 يت123 تت123 بي123 بن123 ا123ي ت123ي 123ناه 123ته'.split(' ');

export function verbForms(): string[] {
  return ROOTS.trim()
    .split(/\s+/)
    .flatMap((root) => PATTERNS.map((pattern) => pattern.replace(/\d/g, (place) => root.charAt(Number(place) - 1))));
}
