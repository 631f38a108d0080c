title: نمورة
aliases: [هريسة شامية, هريسة نبكية, Namoura]
about: حلوى سميد بلا بيض، تُدهن صينيتها بالطحينة وتسمى في سوريا هريسة.
course: sweet
serves: 12
minutes: {prep: 15, cook: 35, wait: 90}
equipment: [فرن, صينية 33×23 سم]
picture: tray-sweet golden diamond
steps:
- do: نخلط السميد والسكر والبيكنج باودر بالسمن، ثم نضيف الزبادي وماء الزهر.
  add: [semolina 500 g, sugar 120 g, baking-powder 2 tsp, ghee 130 g or vegan-butter, yogurt 330 g or coconut-yogurt, orange-blossom-water 1 tbsp]
  skill: [rub-in]
- do: ندهن الصينية بالطحينة ونمدّ الخليط، ونتركه 30 دقيقة.
  add: [tahini 2 tbsp or vegetable-oil]
  wait: 30
- do: نقطّعه ونزيّن كل قطعة بحبة من اللوز، ونخبزه في فرن مسخَّن إلى 190 درجة 35 دقيقة.
  add: [almond 50 g optional]
  timer: 35
  skill: [bake]
  cue: يصير الوجه بنيًا ذهبيًا.
- do: نسقيها ساخنة بالقطر البارد ونتركها ساعة.
  add: [sugar-syrup 2 cup]
  wait: 60
