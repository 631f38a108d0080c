title: ملوخية تهامية
aliases: [ملوخية يمنية, Tihami Molokhia]
about: ملوخية ثخينة تُطبخ مع البامية والطماطم وتُضرب بالمفرك، وتُغمس بخبز الذرة.
course: side
serves: 4
minutes: {prep: 20, cook: 28}
picture: stew green
steps:
- do: نشوّح البصل والثوم في الزيت 6 دقائق.
  add: [onion 1 (مفروم), garlic 5, vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر البصل.
- do: نضيف الطماطم والبامية والفلفل الحار والكمون والملح والماء ونطهو 12 دقيقة.
  add: [tomato 2 (مفرومة), okra 100 g (حلقات), green-chili 1, cumin 1 tsp, salt 1 tsp, water 2 cup]
  timer: 12
  skill: [simmer]
  cue: تلين البامية.
- do: نضيف الملوخية ونطهوها مكشوفة 10 دقائق، ثم نضربها بمضرب يدوي.
  add: [molokhia 400 g (ورق مفروم)]
  timer: 10
  skill: [simmer, whisk]
  cue: تثخن وتتجانس.
