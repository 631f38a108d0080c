title: كنافة نابلسية
aliases: [كنافة بالجبنة, كنافة خشنة, Knafeh, Nabulsi Kunafa]
about: حلوى نابلس بوجهها البرتقالي وجبنها المحلّى الذي يمط، وتؤكل ساخنة.
course: sweet
labels: [classic, ramadan, guests]
serves: 8
minutes: {prep: 25, cook: 40, wait: 240}
equipment: [فرن, صينية قطرها 32 سم]
picture: tray-sweet orange threads
steps:
- do: نقطّع الجبن شرائح وننقعه في ماء بارد في الثلاجة 4 ساعات مع تبديله مرارًا. نذوقه ونطيل النقع إن بقي مالحًا، ثم نعصره ونفتته.
  add: [akkawi 600 g or nabulsi, water]
  wait: 240
  skill: [soak]
- do: نغلي السكر والماء وعصير الليمون 8 دقائق، ثم نضيف ماء الزهر.
  group: للقطر
  add: [sugar 2 cup, water 1 cup, lemon-juice 1 tsp, orange-blossom-water 1 tbsp]
  timer: 8
  skill: [syrup]
  cue: يثخن القطر قليلًا.
- do: نقصّ الكنافة قصيرة ونفركها بمعظم السمن، وندهن الصينية بباقيه مخلوطًا بالملون.
  group: للكنافة
  add: [kunafa 450 g, ghee 180 g (سائل), food-colouring pinch optional (برتقالي)]
  skill: [rub-in]
- do: نكبس الكنافة في الصينية بقوة، ونوزّع الجبن بعيدًا عن الحافة قليلًا.
  skill: [layer]
- do: نخبزها في أسفل فرن مسخَّن إلى 200 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: تحمرّ الحواف ويذوب الجبن.
- do: نقلبها في صينية أوسع ونسقيها بالقطر وننثر الفستق.
  add: [pistachio 40 g optional (مطحون)]
  skill: [flip-pot]
