title: بريوات الكفتة
aliases: [بريوات باللحم المفروم, Kefta Briouats]
about: اسمها تصغير البرا أي الرسالة، لأنها تُطوى مثلها.
course: side
labels: [classic, ramadan]
serves: 6
minutes: {prep: 40, cook: 26}
picture: turnovers golden triangle
steps:
- do: نشوّح اللحم والبصل في الزيت مع البهارات والملح 12 دقيقة.
  add: [minced-beef 400 g, onion 1 (مفروم), vegetable-oil 1 tbsp, cumin 1 tsp, paprika 1 tsp, cinnamon 0.5 tsp, salt 0.75 tsp]
  timer: 12
  skill: [saute]
  cue: لا أثر للون الوردي ولا يبقى ماء.
- do: نضيف البيض والبقدونس ونحرّك دقيقتين، ثم ندع الحشوة تبرد.
  add: [egg 2 optional, parsley 0.5 (مفروم)]
  timer: 2
  cue: يتماسك البيض.
- do: نقص ورق البريك شرائط ونطويها على الحشوة مثلثات، ونلصق أطرافها بالدقيق المذاب في الماء.
  add: [brik-pastry 8, flour 1 tbsp, water 2 tbsp]
  skill: [seal-pastry]
- do: نقليها في زيت حرارته 175 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية.
