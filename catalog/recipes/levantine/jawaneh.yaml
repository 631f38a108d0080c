title: جوانح بالكزبرة والثوم
aliases: [جوانح دجاج بروفنسال, Jawaneh]
about: أجنحة محمرة تُقلَّب ساخنة في الكزبرة والثوم والليمون كما في مطاعم لبنان.
course: side
serves: 4
minutes: {prep: 10, cook: 43}
equipment: [فرن]
picture: grill golden
steps:
- do: نجفف الأجنحة ونقلّبها بالزيت والبهار الحلو والملح.
  add: [chicken-wing 1 kg, vegetable-oil 1 tbsp, allspice 1 tsp, salt 1.25 tsp]
- do: نشويها في فرن مسخَّن إلى 220 درجة 40 دقيقة ونقلّبها مرة.
  timer: 40
  skill: [roast]
  cue: يتقرمش الجلد ويبلغ داخلها 74 درجة.
- do: نقلّب الثوم والكزبرة في زيت الزيتون دقيقتين، ثم نضيف عصير الليمون والأجنحة.
  add: [garlic 8 (مهروس), cilantro 1 (مفرومة), olive-oil 3 tbsp, lemon-juice 4 tbsp]
  timer: 2
  skill: [saute]
  cue: تغلّف التتبيلة الأجنحة.
