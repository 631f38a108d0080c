title: فتوش
aliases: [سلطة فتوش, Fattoush]
about: سلطة الخبز اليابس والبقلة والسماق، ولا تغيب عن إفطار رمضان في الشام.
course: salad
labels: [classic, ramadan, guests]
serves: 4
minutes: {prep: 20, cook: 8}
equipment: [فرن]
picture: salad green
steps:
- do: نقطّع الخبز مربعات ونقلّبه بزيت الزيتون، ونحمّصه في فرن مسخَّن إلى 190 درجة 8 دقائق.
  add: [pita 1 or gluten-free-bread 3, olive-oil 1 tbsp]
  timer: 8
  skill: [toast]
  cue: يصير ذهبيًا مقرمشًا.
- do: نقطّع الخس والطماطم والخيار والفجل والبصل الأخضر قطعًا كبيرة، ونضيف أوراق الرجلة والنعناع.
  add: [lettuce 0.5, tomato 3, cucumber 3, radish 5, green-onion 3, purslane 1, mint 0.5]
  skill: [chop]
- do: نخفق زيت الزيتون وعصير الليمون ودبس الرمان مع الثوم والسماق والملح.
  add: [olive-oil 5 tbsp, lemon-juice 3 tbsp, pomegranate-molasses 1 tbsp, garlic 1 (مهروس), sumac 1 tbsp, salt 0.75 tsp]
  skill: [whisk]
- do: نقلّب الخضار بالتتبيلة، وننثر الخبز فوقها عند التقديم.
  skill: [dress]
