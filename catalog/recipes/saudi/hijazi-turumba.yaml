title: طرمبة
aliases: [طرمبة حجازية, طرنبة, Hijazi Turumba]
about: أصابع مضلعة مقرمشة بالشيرة، بقيت في الحجاز من العهد العثماني.
course: sweet
serves: 8
minutes: {prep: 30, cook: 40, wait: 15}
equipment: [كيس حلواني]
picture: fried-sweet golden finger
steps:
- do: نغلي السكر والماء وعصير الليمون 10 دقائق ونبرّده.
  group: للقطر
  add: [sugar 400 g, water 1 cup, lemon-juice 2 tsp]
  timer: 10
  skill: [syrup]
  cue: يغلف الملعقة.
- do: نغلي الماء والزيت والملح، ونضيف الدقيق دفعة واحدة ونقلب 4 دقائق.
  group: للعجين
  add: [water 300 ml, vegetable-oil 3 tbsp, salt 0.25 tsp, flour 190 g]
  timer: 4
  skill: [choux]
  cue: تتجمع كرة ملساء.
- do: نتركها 15 دقيقة، ثم نخفق فيها البيض واحدة واحدة والسميد.
  add: [egg 3, fine-semolina 2 tbsp]
  wait: 15
- do: نعصرها أصابع من قمع مضلع في زيت فاتر، ونرفعه تدريجيًا إلى 175 درجة ونقليها 10 دقائق، وندع الزيت يفتر قبل الدفعة التالية.
  add: [vegetable-oil]
  timer: 10
  skill: [pipe-fry]
  cue: تقسو وتصير ذهبية.
- do: نغمسها في القطر البارد ونصفيها.
