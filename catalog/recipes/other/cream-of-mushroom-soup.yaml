title: شوربة الفطر بالكريمة
aliases: [شوربة مشروم, شوربة كريمة الفطر, Cream of Mushroom Soup]
about: طعمها من تحمير الفطر جيدًا قبل أن يلمسه المرق.
course: soup
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 28}
picture: soup cream
steps:
- do: نحمّر الفطر والبصل في الزبدة 12 دقيقة.
  add: [mushroom 450 g (شرائح), onion 1 (مفروم), butter 40 g or olive-oil]
  timer: 12
  skill: [saute]
  cue: يجف ماؤه ويصير بنيًا.
- do: نقلّب معه الثوم والدقيق، ونضيف المرق تدريجيًا مع الزعتر والملح ونطبخه 13 دقيقة.
  add: [garlic 2, flour 3 tbsp or rice-flour, chicken-stock 900 ml, dried-thyme 0.5 tsp, salt 1 tsp]
  timer: 13
  skill: [simmer]
  cue: يثخن الحساء.
- do: نضيف الكريمة والفلفل الأسود ونسخّنها دقيقتين.
  add: [cooking-cream 180 ml or oat-cream or coconut-cream, black-pepper 0.25 tsp]
  timer: 2
  cue: تسخن دون غليان.
