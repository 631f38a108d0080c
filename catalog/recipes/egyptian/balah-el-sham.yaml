title: بلح الشام
aliases: [بلح الشام المصري, Balah El Sham]
about: أصابع مضلعة من عجين مطبوخ، تبدأ في زيت فاتر فتنتفخ وتتجوف.
course: sweet
labels: [classic, ramadan]
serves: 8
minutes: {prep: 30, cook: 45, wait: 15}
equipment: [كيس حلواني برأس نجمة]
picture: fried-sweet golden finger
steps:
- do: نغلي السكر والماء وعصير الليمون 10 دقائق ونبرّده.
  group: للقطر
  add: [sugar 2 cup, water 1 cup, lemon-juice 2 tsp]
  timer: 10
  skill: [syrup]
  cue: يغلف الملعقة.
- do: نغلي الماء والزيت والملح، ونضيف الدقيق دفعة واحدة ونقلّبه بقوة 3 دقائق.
  group: للعجين
  add: [water 250 ml, vegetable-oil 60 ml, salt 0.25 tsp, flour 150 g]
  timer: 3
  skill: [choux]
  cue: يصير كرة تترك جوانب القدر.
- do: نتركه يفتر 15 دقيقة، ثم نخفق فيه البيض بالتدريج مع الفانيليا حتى يلمع.
  add: [egg 3, vanilla 0.5 tsp]
  wait: 15
- do: نضغطه من الكيس فوق زيت غزير فاتر ونقصه أصابع، ثم نرفع الحرارة بالتدريج إلى 175 درجة ونقليه 10 دقائق. نترك الزيت يفتر بين الدفعات.
  add: [vegetable-oil]
  timer: 10
  skill: [pipe-fry, deep-fry]
  cue: ينتفخ ويصير ذهبيًا صلب القشرة.
- do: نغمسه ساخنًا في القطر البارد ونصفيه.
