title: معمول مد بالتمر
aliases: [معمول مد, Maamoul Madd]
about: معمول يُمد طبقتين في الصينية فيغني عن القوالب.
course: sweet
serves: 12
minutes: {prep: 25, cook: 35, wait: 180}
equipment: [فرن, صينية 33×23 سم]
picture: tray-sweet golden diamond
steps:
- do: نفرك السميد والدقيق والسكر والبيكنج باودر بالزبدة، ونتركه ساعتين.
  add: [fine-semolina 400 g, flour 120 g, sugar 50 g, baking-powder 1 tsp, butter 240 g or vegan-butter (ذائبة)]
  wait: 120
  skill: [rub-in]
- do: نجمعه بالحليب وماء الزهر، ونكبس نصفه في الصينية.
  add: [milk 90 ml or water, orange-blossom-water 2 tbsp]
- do: نليّن معجون التمر بالزيت والقرفة ونمدّه فوقه، ثم نغطيه بالباقي ونسوّيه ونقطّعه.
  add: [date-paste 500 g, vegetable-oil 2 tbsp, cinnamon 1 tsp]
  skill: [layer]
- do: نخبزه في فرن مسخَّن إلى 180 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: يصير ذهبيًا.
- do: نتركه يبرد ساعة قبل رفع القطع.
  wait: 60
