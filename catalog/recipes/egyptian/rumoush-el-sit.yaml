title: رموش الست المصرية
aliases: [رموش الست, Romoush El Set]
about: قطع سميد بيضاوية هشة تُخبز وتُسقى بالقطر، من صواني الحلواني الشرقي.
course: sweet
serves: 8
minutes: {prep: 25, cook: 22, wait: 30}
equipment: [فرن]
picture: biscuits golden oval
steps:
- do: نخلط الدقيق والسميد وجوز الهند والبيكنج باودر والسكر، ونبسّها بالسمن.
  add: [flour 200 g, semolina 130 g, desiccated-coconut 40 g, baking-powder 1 tsp, sugar 2 tbsp, ghee 140 g]
  skill: [rub-in]
- do: نجمعها بالحليب دون عجن، ونشكّلها قطعًا بيضاوية ونحززها بالشوكة.
  add: [milk 80 ml]
  skill: [shape-balls]
- do: نخبزها في فرن مسخّن مسبقًا على 180 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: تصير ذهبية.
- do: نسقيها بالقطر وننثر الفستق، ونتركها 30 دقيقة.
  add: [sugar-syrup 1.25 cup, pistachio 2 tbsp optional]
  wait: 30
