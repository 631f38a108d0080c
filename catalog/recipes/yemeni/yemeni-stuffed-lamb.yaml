title: تيس محشي يمني
aliases: [ذبيحة محشية, مندي تيس محشي, Yemeni Stuffed Goat]
about: تيس صغير يُحشى بالأرز والزبيب ويُكمر كاملًا، ويُقدَّم في الأعراس وولائم الضيوف.
course: main
labels: [guests]
serves: 12
minutes: {prep: 60, cook: 265, wait: 360}
equipment: [فرن كبير, إبرة طبخ]
picture: roast brown
steps:
- do: ندعك الماعز من الداخل والخارج بالثوم والحوائج والملح والزيت، ونتركه في الثلاجة 6 ساعات.
  group: للذبيحة
  add: [goat 6 kg (تيس صغير كامل), garlic 15 (مهروس), hawaij 5 tbsp, salt 3 tbsp, vegetable-oil 0.5 cup]
  wait: 360
  skill: [marinate]
- do: نشوّح البصل في الزيت مع الهيل والقرفة 8 دقائق.
  group: للحشوة
  add: [onion 3 (مفروم), vegetable-oil 4 tbsp, cardamom 10, cinnamon-stick 2]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الأرز المغسول والزبيب والملح والماء ونطهو 10 دقائق.
  add: [basmati-rice 1 kg, raisin 150 g, salt 1 tbsp, water 1.25 l]
  timer: 10
  skill: [absorb-rice]
  cue: يجف الماء والأرز نصف ناضج.
- do: نحشو الجوف دون كبس ونخيطه، ونربط القوائم بالخيط.
  add: [twine]
  skill: [stuff-whole]
- do: نضعه فورًا في صينية فيها الماء ونسدها بورق الألمنيوم، ونطهوه في فرن مسخّن مسبقًا على 170 درجة 230 دقيقة.
  add: [water 3 cup, foil 6]
  timer: 230
  skill: [sealed-roast]
  cue: ينفصل عن العظم ويبلغ وسط الحشوة 74 درجة.
- do: نكشفه ونحمّره على 230 درجة 15 دقيقة، ثم نفك الخيط ونقدمه مع حشوته.
  timer: 15
  skill: [broil]
  cue: يتحمر سطحه.
