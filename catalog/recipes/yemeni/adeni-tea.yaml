title: شاي عدني
aliases: [شاهي عدني, شاهي ملبن, Adeni Tea]
about: شاي مقاهي كريتر بالحليب، وتميزه جوزة الطيب مع الهيل والقرنفل.
course: drink
labels: [classic]
serves: 4
minutes: {prep: 5, cook: 12}
picture: hot-drink cream
steps:
- do: ندق الهيل والقرنفل دقًا خشنًا.
  add: [cardamom 6, clove 4]
  skill: [pound]
- do: نغليهما في الماء مع الشاي والسكر والقرفة 7 دقائق.
  add: [water 3 cup, tea 4 tsp, sugar 3 tbsp, cinnamon-stick 1]
  timer: 7
  skill: [boil]
  cue: يصير لونه داكنًا.
- do: نضيف الحليب وجوزة الطيب، ونتركه على نار هادئة 5 دقائق ثم نصفيه.
  add: [evaporated-milk 200 ml or coconut-milk, nutmeg pinch]
  timer: 5
  skill: [simmer]
  cue: يرتفع ويصير بنيًا فاتحًا.
