title: روبيان بالشاو
aliases: [بالتشاو, جمبري حار بالخل, Prawn Balchao]
about: روبيان من غوا في صلصة خل وفلفل مركّزة تشبه المخلل.
course: main
serves: 4
minutes: {prep: 20, cook: 30}
equipment: [خلاط]
picture: saute red
steps:
- do: نطحن الثوم والزنجبيل والبهارات مع الخل.
  add: [garlic 8, ginger 20 g, kashmiri-chili 1.5 tbsp, cumin-seed 1 tsp, black-peppercorn 0.5 tsp, clove 4, apple-vinegar 4 tbsp]
  skill: [blend]
- do: نشوّح البصل وورق الكاري في الزيت 10 دقائق.
  add: [onion 3 (مفروم ناعمًا), curry-leaf 10, vegetable-oil 5 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الطماطم والمعجون والسكر والملح، ونسبّك على نار هادئة 14 دقيقة.
  add: [tomato 2 (مفرومة), sugar 1 tbsp, salt 1.25 tsp]
  timer: 14
  skill: [reduce]
  cue: تصير الصلصة ثخينة لامعة.
- do: نضيف الروبيان ونقلّب على نار متوسطة 5 دقائق.
  add: [shrimp 500 g (مقشر ومنظف)]
  timer: 5
  cue: يتماسك ويصير معتمًا.
