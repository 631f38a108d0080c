title: فاهيتا الدجاج
aliases: [فاهيتا, فاهيتا فراخ, Chicken Fajitas]
about: شرائح دجاج وفلفل من مطبخ حدود تكساس والمكسيك، تُلف في التورتيلا.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 13, wait: 30}
picture: wrap orange
steps:
- do: نتبّل الدجاج بعصير الليمون والثوم والكمون والبابريكا والأوريغانو والملح، ونبرّده 30 دقيقة.
  add: [chicken-breast 600 g (شرائح), lime-juice 2 tbsp, garlic 3, cumin 1.5 tsp, smoked-paprika 2 tsp, oregano 1 tsp, salt 1.25 tsp]
  wait: 30
  skill: [marinate]
- do: نحمّره في الزيت على نار عالية 7 دقائق ونرفعه.
  add: [vegetable-oil 3 tbsp]
  timer: 7
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نشوّح البصل والفلفل 5 دقائق ثم نعيد الدجاج.
  add: [onion 2 (شرائح), bell-pepper 3 (ملون)]
  timer: 5
  cue: تتلون الأطراف ويبقى الفلفل مقرمشًا.
- do: نلفه في التورتيلا الدافئة مع الكريمة الحامضة.
  add: [tortilla 8 or corn-tortilla, sour-cream 100 g optional]
