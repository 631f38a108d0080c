title: بطاطا حرة
aliases: [بطاطا بالكزبرة, بطاطس حارة, Batata Harra]
about: مكعبات بطاطا مقرمشة تُقلَّب بالثوم والكزبرة والفلفل، من المازة الساخنة.
course: side
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 37}
equipment: [فرن]
picture: fries golden square
steps:
- do: نقطّع البطاطس مكعبات ونجففها، ونقلّبها بالزيت والملح.
  add: [potato 1 kg, vegetable-oil 4 tbsp, salt 1.25 tsp]
  skill: [chop]
- do: نشويها في فرن مسخَّن إلى 230 درجة 35 دقيقة ونقلّبها مرة.
  timer: 35
  skill: [roast]
  cue: تصير ذهبية مقرمشة.
- do: نقلّب الثوم والكزبرة والفلفل الحلبي في زيت الزيتون دقيقتين.
  add: [garlic 6 (مهروس), cilantro 1 (مفرومة), aleppo-pepper 2 tsp, olive-oil 2 tbsp]
  timer: 2
  skill: [saute]
  cue: تفوح الرائحة.
- do: نضيف البطاطس وعصير الليمون ونقلّب ونقدّمها فورًا.
  add: [lemon-juice 2 tbsp]
