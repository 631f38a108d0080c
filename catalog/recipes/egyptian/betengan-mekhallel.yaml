title: باذنجان مخلل بالدقة
aliases: [بتنجان مخلل, باذنجان بالثوم والفلفل, Egyptian Pickled Eggplant]
about: باذنجان عروس مسلوق يُملأ بدقة الثوم والفلفل، ويؤكل في يومه التالي.
course: side
labels: [classic]
serves: 6
minutes: {prep: 20, cook: 12, wait: 720}
picture: pickles purple
steps:
- do: نسلق الباذنجان في ماء مغلي مع الخل 12 دقيقة، ثم نصفيه ونبرّده.
  add: [baby-eggplant 800 g, vinegar 2 tbsp]
  timer: 12
  skill: [boil]
  cue: يلين ويبقى متماسكًا.
- do: ندق الثوم والفلفل الحار والفلفل الرومي مع الملح والكمون وعصير الليمون.
  add: [garlic 10, green-chili 3, red-bell-pepper 1, salt 1 tbsp, cumin 2 tsp, lemon-juice 4 tbsp]
  skill: [pound]
- do: نشق كل حبة وندهن شقها بالخليط، ونرصّها في علبة ونصب الخل والزيت.
  add: [vinegar 5 tbsp, vegetable-oil 3 tbsp]
  skill: [quick-pickle]
- do: نتركه في الثلاجة 12 ساعة، ونأكله خلال الأسبوع.
  wait: 720
