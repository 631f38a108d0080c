title: غيوزا بالدجاج
aliases: [جيوزا, دمبلنغ ياباني, Gyoza]
about: تُقلى وتُبخّر في المقلاة نفسها، فيتقرمش أسفلها ويطرى أعلاها.
course: side
serves: 4
minutes: {prep: 45, cook: 18}
picture: dumplings golden crescent
steps:
- do: نفرك الملفوف بالملح ونعصره، ونخلطه بالدجاج المفروم والثوم والزنجبيل والبصل الأخضر وزيت السمسم.
  add: [cabbage 200 g (مفروم ناعمًا), salt 0.75 tsp, minced-chicken 300 g, garlic 2, ginger 10 g, green-onion 3, sesame-oil 2 tsp optional]
- do: نحشو رقائق الدمبلنغ ونبلل حوافها، ونثني جهة واحدة ثنيات ونلصقها بالأخرى.
  add: [dumpling-wrapper 30]
  skill: [pleat-dumplings]
- do: نصف نصفها في مقلاة بها الزيت ونقليها دقيقتين.
  add: [vegetable-oil 2 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: يصير أسفلها ذهبيًا.
- do: نصب نصف الماء ونغطيها 6 دقائق، ثم نكشفها حتى تجف، ونكرر مع الباقي.
  add: [water 180 ml]
  timer: 6
  skill: [steam]
  cue: لا أثر للون الوردي في الحشوة.
- do: نغمسها في صلصة الصويا والخل.
  add: [soy-sauce 2 tbsp or coconut-aminos, rice-vinegar 2 tbsp]
