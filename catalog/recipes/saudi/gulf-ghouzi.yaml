title: غوزي خليجي
aliases: [غوزي, قوزي قطري, خروف محشي خليجي, Gulf Ghouzi]
about: خروف كامل محشو بالأرز والنخي والبيض، يتوسط موائد الأعراس في قطر والإمارات.
course: main
labels: [guests]
serves: 14
minutes: {prep: 70, cook: 295, wait: 480}
equipment: [فرن كبير, إبرة طبخ]
picture: roast golden
steps:
- do: ندعك الخروف بالثوم والبهارات والملح والزعفران وماء الورد والزيت، ونتركه في الثلاجة 8 ساعات.
  group: للخروف
  add: [bone-in-lamb 7 kg (خروف صغير كامل), garlic 15, gulf-spice 5 tbsp, salt 3.5 tbsp, saffron pinch, rose-water 0.5 cup, vegetable-oil 0.5 cup]
  wait: 480
  skill: [marinate]
- do: نشوّح البصل في الزيت 12 دقيقة.
  group: للحشوة
  add: [onion 5 (مفروم), vegetable-oil 5 tbsp]
  timer: 12
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الأرز المغسول والحمص والزبيب واللومي والملح والماء، ونطهو 10 دقائق.
  add: [basmati-rice 1.2 kg, cooked-chickpea 400 g, raisin 150 g, ground-dried-lime 1 tbsp, salt 4 tsp, water 1.5 l]
  timer: 10
  skill: [absorb-rice]
  cue: يجف الماء والأرز نصف ناضج.
- do: نحشو الجوف بالأرز والبيض دون كبس، ونخيطه بالخيط.
  add: [boiled-egg 6 optional, twine]
  skill: [stuff-whole]
- do: نضعه فورًا في صينية فيها الماء ونسدها بورق الألمنيوم، ونطهوه في فرن مسخَّن إلى 170 درجة 255 دقيقة.
  add: [water 1 l, foil 8]
  timer: 255
  skill: [sealed-roast]
  cue: ينفصل عن العظم ويبلغ وسط الحشوة 74 درجة.
- do: نحمّره مكشوفًا على 230 درجة 15 دقيقة وننثر اللوز.
  add: [almond 100 g optional (محمص)]
  timer: 15
  skill: [broil]
  cue: يتحمر سطحه.
