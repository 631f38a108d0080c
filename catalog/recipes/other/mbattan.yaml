title: مبطن ليبي
aliases: [مبطن بطاطا, امبطن, Mbattan]
about: شريحتا بطاطس متصلتان تُحشيان باللحم والخضرة، من لوازم رمضان والأعراس في ليبيا.
course: side
serves: 6
minutes: {prep: 45, cook: 40}
equipment: [فرن]
picture: fritters golden oval
steps:
- do: نقطّع البطاطس شرائح بسمك سنتيمتر، ونشق كل شريحة دون فصلها ونملّحها لتلين.
  add: [potato 5, salt 1 tsp]
- do: نخلط اللحم بالبقدونس والبصل الأخضر والثوم والبقسماط والقرفة والشطة والملح.
  add: [minced-beef 400 g, parsley 1, green-onion 4, garlic 2, breadcrumb 3 tbsp or gluten-free-breadcrumb, cinnamon 0.5 tsp, chili-powder 1 tsp, salt 1 tsp]
- do: نجفف الشرائح ونحشوها، ونغمس طرفها المفتوح في الدقيق ثم في البيض المخفوق مع معجون الطماطم.
  add: [flour 60 g or rice-flour, egg 2, tomato-paste 1 tsp]
  skill: [stuff]
- do: نقليها على دفعات في زيت غزير على 165 درجة 8 دقائق.
  add: [vegetable-oil]
  timer: 8
  skill: [deep-fry]
  cue: تصير ذهبية.
- do: نكملها في فرن مسخّن على 180 درجة 12 دقيقة.
  timer: 12
  cue: تلين البطاطس ولا أثر للون الوردي في الحشوة.
