title: بسبوسة بالقشطة
aliases: [بسبوسة محشية قشطة, بسبوسة القشطة, بسبوسة محشية, Basbousa with Cream]
about: بسبوسة طرية من طبقتين بينهما قشطة، تُخبز السفلى أولًا لتحمل الحشوة.
course: sweet
labels: [ramadan, guests]
serves: 12
minutes: {prep: 20, cook: 45, wait: 60}
equipment: [فرن, صينية قطرها 26 سم]
picture: tray-sweet golden square
steps:
- do: نغلي السكر والماء وعصير الليمون 8 دقائق، ونترك القطر يبرد.
  group: للقطر
  add: [sugar 250 g, water 180 ml, lemon-juice 1 tsp]
  timer: 8
  skill: [syrup]
  cue: يغلّف الملعقة بطبقة خفيفة.
- do: نخفق البيض والسكر والزيت والزبادي، ثم نضيف السميد وجوز الهند والحليب المجفف والبيكنج باودر.
  group: للبسبوسة
  add: [egg 2, sugar 100 g, vegetable-oil 150 ml, yogurt 200 g, semolina 260 g, desiccated-coconut 60 g, milk-powder 50 g, baking-powder 2 tsp]
  skill: [mix-batter]
- do: نفرد نصف الخليط في صينية مدهونة بالزيت، ونخبزه في فرن مسخّن على 180 درجة 12 دقيقة.
  add: [vegetable-oil 2 tsp]
  timer: 12
  skill: [bake]
  cue: يجمد سطحه دون أن يتلوّن.
- do: نخلط القشطة بالنشا ونمدّها عليه بعيدًا عن الحافة، ثم نغطيها بباقي الخليط ملعقة بعد ملعقة.
  group: للحشو والوجه
  add: [qishta 340 g, cornstarch 1 tbsp]
  skill: [layer]
- do: نعيد الصينية إلى الفرن على 180 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: يصير الوجه ذهبيًا ويثبت الوسط.
- do: نسقيها بالقطر وهي ساخنة ونزيّنها بالفستق، ونتركها ساعة قبل التقطيع. نحفظ ما يبقى في الثلاجة.
  add: [pistachio 25 g optional (مطحون)]
  wait: 60
