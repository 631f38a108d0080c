title: موداك
aliases: [صرر الأرز بجوز الهند, Ukadiche Modak]
about: صرر من عجين الأرز بحشوة جوز الهند، تُطهى بالبخار في أعياد ماهاراشترا.
course: sweet
serves: 5
minutes: {prep: 50, cook: 25, wait: 10}
equipment: [قدر بخار]
picture: dumplings white dome
steps:
- do: نطبخ جوز الهند والجاجري على نار هادئة 8 دقائق، ونضيف الهيل ونبرّده.
  group: للحشوة
  add: [coconut 180 g (مبشور), jaggery 120 g, ground-cardamom 0.5 tsp]
  timer: 8
  cue: يذوب الجاجري ويبقى الخليط رطبًا.
- do: نغلي الماء مع السمن والملح، ونطفئ النار ونخلط دقيق الأرز ونغطيه 10 دقائق.
  group: للعجين
  add: [water 260 ml, ghee 2 tsp or coconut-oil, salt 0.25 tsp, rice-flour 170 g]
  wait: 10
- do: نعجنه دافئًا بيد مبللة حتى يخلو من الشقوق، ونقسمه كرات بحجم الجوزة نبقيها مغطاة.
  skill: [knead]
- do: نرقق كل كرة على شكل كأس ونقرص حافتها ثنيات متقاربة، ثم نحشوها ونجمع الثنيات في قمة مدببة.
  skill: [pleat-dumplings]
- do: نطهوها بالبخار في مصفاة مدهونة بالزيت 12 دقيقة.
  add: [vegetable-oil 1 tsp]
  timer: 12
  skill: [steam]
  cue: يلمع سطحها ولا يلتصق.
