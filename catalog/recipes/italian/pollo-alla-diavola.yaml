title: دجاج ديافولا الحار
aliases: [دجاج مسطح تحت الثقل, Pollo alla Diavola]
about: دجاجة مفتوحة تُكبس تحت ثقل حتى يقرمش جلدها كله.
course: main
serves: 4
minutes: {prep: 15, cook: 45, wait: 120}
equipment: [فرن, مقلاة حديد]
picture: grill red
steps:
- do: ندهن الدجاج بزيت الزيتون وعصير الليمون والفلفل المجروش والفلفل الأسود وإكليل الجبل والملح، ونبرّده ساعتين.
  add: [chicken 1.2 kg (مفتوح من الظهر), olive-oil 3 tbsp, lemon-juice 3 tbsp, chili-flakes 2 tsp, black-pepper 1 tsp, fresh-rosemary 2, salt 1.5 tsp]
  wait: 120
  skill: [marinate]
- do: نضعه على جلده في المقلاة الساخنة وفوقه قدر ثقيل، على نار متوسطة 14 دقيقة.
  timer: 14
  skill: [sear]
  cue: يصير الجلد بنيًا مقرمشًا.
- do: نقلبه وننقله إلى فرن مسخّن مسبقًا على 210 درجات 30 دقيقة.
  timer: 30
  skill: [roast]
  cue: تبلغ حرارة الفخذ 74 درجة.
