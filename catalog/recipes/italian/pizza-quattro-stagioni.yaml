title: بيتزا الفصول الأربعة
aliases: [بيتزا فور سيزون, Pizza Quattro Stagioni]
about: تُقسم أرباعًا، لكل ربع إضافة ترمز إلى فصل من السنة.
course: main
serves: 2
minutes: {prep: 20, cook: 25}
equipment: [فرن]
picture: pizza red
steps:
- do: نشوّح الفطر في زيت الزيتون على نار عالية 5 دقائق، ونسخن الفرن على 250 درجة وفيه صينية.
  add: [mushroom 120 g (شرائح), olive-oil 1 tbsp]
  timer: 5
  skill: [saute]
  cue: يجف ماؤه.
- do: نفرد العجينة أقراصًا قطرها 28 سم، وندهنها بالطماطم المصفاة مع الملح، وننثر الموزاريلا.
  add: [pizza-dough 500 g (بحرارة الغرفة), passata 180 g, salt 0.25 tsp, mozzarella 200 g or vegan-cheese]
  skill: [roll-dough]
- do: نضع الفطر في ربع، والخرشوف في ربع، والزيتون في ربع، والديك الرومي المدخن في الأخير.
  add: [artichoke 100 g (قلوب مسلوقة), black-olive 50 g, smoked-turkey 70 g optional]
- do: نخبز كل قرص على الصينية الساخنة 10 دقائق.
  timer: 10
  skill: [bake]
  cue: يغلي الجبن وتتحمر الحافة.
