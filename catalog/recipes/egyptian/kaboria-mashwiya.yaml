title: كابوريا بالثوم والكمون
aliases: [كابوريا في الفرن, كابوريا بورسعيدي, Egyptian Baked Crab]
about: كابوريا زرقاء من بحيرات القناة، تُدهن بالدقة وتُشوى في صدفها.
course: main
serves: 4
minutes: {prep: 30, cook: 20}
equipment: [فرن, صينية]
picture: grill orange
steps:
- do: نفرك الكابوريا ونرفع غطاءها، وننزع الخياشيم ونشطفها.
  add: [crab 1.5 kg]
  skill: [clean-seafood]
- do: ندق الثوم والفلفل الحار والكرفس، ونخلطها بالكمون والملح والزيت وعصير الليمون.
  add: [garlic 8, green-chili 2, celery 1, cumin 1 tbsp, salt 1 tsp, vegetable-oil 4 tbsp, lemon-juice 4 tbsp]
  skill: [pound]
- do: نوزع الخليط داخلها ونعيد الأغطية، ونرصّها في الصينية مع الماء.
  add: [water 0.5 cup]
- do: نشويها في فرن مسخّن مسبقًا على 220 درجة 20 دقيقة.
  timer: 20
  skill: [roast]
  cue: يحمرّ الصدف ويصير داخلها أبيض معتمًا.
