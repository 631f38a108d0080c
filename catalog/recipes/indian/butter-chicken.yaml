title: دجاج بالزبدة
aliases: [بتر تشكن, مورغ مخني, دجاج بالزبدة الهندي, Butter Chicken]
about: دجاج محمّر في صلصة طماطم ناعمة بالزبدة والكريمة، اشتهر في مطاعم دلهي في منتصف القرن العشرين.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 40, wait: 60}
equipment: [خلاط]
picture: curry orange
steps:
- do: نخلط الدجاج بالزبادي ومعجون الزنجبيل والثوم والفلفل الكشميري والملح، ونتركه في الثلاجة ساعة.
  group: للدجاج
  add: [chicken-thigh 700 g (مخلية ومقطعة), yogurt 120 g or coconut-yogurt, ginger-garlic-paste 1.5 tbsp, kashmiri-chili 2 tsp, salt 1 tsp]
  wait: 60
  skill: [marinate]
- do: نحمّر الدجاج في الزيت على نار عالية 8 دقائق ثم نرفعه.
  add: [vegetable-oil 2 tbsp]
  timer: 8
  skill: [brown]
  cue: تظهر بقع داكنة على أطرافه.
- do: نطبخ في القدر نفسها الطماطم والبصل والكاجو والهيل مع الماء والملح، مغطاة على نار متوسطة 20 دقيقة.
  group: للصلصة
  add: [tomato 600 g (مقطعة), onion 1 (مقطع), cashew 40 g or melon-seed, cardamom 3, water 1 cup, salt 0.75 tsp]
  timer: 20
  skill: [simmer]
  cue: تتهرأ الطماطم تمامًا.
- do: نترك الصلصة تهدأ قليلًا، ثم نطحنها بالخلاط ونعيدها إلى القدر عبر مصفاة.
  skill: [blend]
- do: نضيف الدجاج والزبدة والسكر والغارام ماسالا، ونطهو على نار هادئة 10 دقائق.
  add: [butter 60 g or vegan-butter, sugar 2 tsp, garam-masala 1 tsp]
  timer: 10
  skill: [simmer]
  cue: تثخن الصلصة وتبلغ حرارة الدجاج 74 درجة.
- do: نطفئ النار، ونقلّب الكريمة وورق الحلبة المجفف بعد فركه بين الكفين.
  add: [cooking-cream 120 ml or coconut-cream, kasuri-methi 1 tbsp]
