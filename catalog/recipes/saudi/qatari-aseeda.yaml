title: عصيدة قطرية بالدبس
aliases: [عصيدة خليجية, عصيدة الدبس, Qatari Aseeda]
about: عصيدة حلوة بالزنجبيل والفلفل الأسود، تُطبخ للنفساء وفي صباحات الشتاء.
course: sweet
serves: 6
minutes: {prep: 5, cook: 35}
picture: porridge brown
steps:
- do: نحمّص الدقيق على نار متوسطة 12 دقيقة.
  add: [whole-wheat-flour 200 g]
  timer: 12
  skill: [toast]
  cue: يصير بنيًا فاتحًا.
- do: نذيب الدبس في الماء ونخفق فيه الدقيق حتى تختفي الكتل.
  add: [date-molasses 220 g, water 3.5 cup]
  skill: [whisk]
- do: نضيف البهارات ونحرك على نار هادئة 22 دقيقة، ثم نصب السمن.
  add: [ground-cardamom 1 tsp, ground-ginger 0.5 tsp, black-pepper 0.25 tsp, ghee 4 tbsp or coconut-oil]
  timer: 22
  skill: [thicken]
  cue: تثخن وتلمع.
