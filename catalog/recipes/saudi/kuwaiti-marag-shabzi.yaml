title: مرق شبزي
aliases: [مرق سبزي كويتي, شبزي, Kuwaiti Marag Shabzi]
about: مرق أخضر من الأعشاب واللومي، دخل المطبخ الكويتي من الساحل الفارسي.
course: main
serves: 5
minutes: {prep: 25, cook: 115}
picture: stew green
steps:
- do: نحمّر اللحم والبصل في الزيت مع الكركم 10 دقائق.
  add: [lamb 700 g (مكعبات), onion 2 (مفروم), vegetable-oil 2 tbsp, turmeric 1 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نحمّس السبانخ والكزبرة الخضراء والشبت والكراث والحلبة الخضراء مفرومة في الزيت 15 دقيقة.
  add: [spinach 1, cilantro 2, dill 1, baladi-leek 150 g, fresh-fenugreek 0.25, vegetable-oil 4 tbsp]
  timer: 15
  skill: [saute]
  cue: يغمق لونها.
- do: نضيفها إلى اللحم مع اللومي والماء، ونطهو تحت الغطاء على نار هادئة 75 دقيقة.
  add: [dried-lime 4 (مثقوب), water 1 l]
  timer: 75
  skill: [stew]
  cue: يطرى اللحم.
- do: نضيف اللوبيا والملح ونطهو 15 دقيقة.
  add: [cooked-black-eyed-pea 250 g, salt 2 tsp]
  timer: 15
  skill: [simmer]
  cue: يطفو الزيت.
