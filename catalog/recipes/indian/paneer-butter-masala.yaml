title: بانير بتر ماسالا
aliases: [بانير مخني, بانير بالزبدة, Paneer Butter Masala]
about: جبن بانير في صلصة طماطم وكاجو حريرية مائلة إلى الحلاوة.
course: main
serves: 4
minutes: {prep: 15, cook: 30}
equipment: [خلاط]
picture: curry orange square
steps:
- do: نطهو الطماطم والبصل والثوم والزنجبيل والكاجو في الماء، مغطاة 15 دقيقة.
  add: [tomato 500 g (مقطعة), onion 1 (أرباع), garlic 4, ginger 15 g, cashew 40 g or melon-seed, water 1 cup]
  timer: 15
  skill: [simmer]
  cue: يلين كل شيء.
- do: نتركها تفتر ثم نطحنها ونصفيها.
  skill: [blend]
- do: نذيب الزبدة مع الفلفل الكشميري والهيل، ونصب الصلصة مع السكر والملح ونطهو 10 دقائق.
  add: [butter 50 g or vegan-butter, kashmiri-chili 2 tsp, ground-cardamom 0.25 tsp, sugar 1.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [reduce]
  cue: تغطي الصلصة ظهر الملعقة.
- do: نضيف البانير والكريمة وورق الحلبة المجفف والغارام ماسالا، ونسخّن 3 دقائق.
  add: [paneer 400 g or tofu (مكعبات متماسكة), cooking-cream 80 ml or coconut-cream, kasuri-methi 2 tsp, garam-masala 0.5 tsp]
  timer: 3
  cue: يسخن البانير ويبقى طريًا.
