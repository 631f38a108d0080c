title: دهين نجفي
aliases: [دهينة, حلاوة دهين, Daheen]
about: حلوى سوق النجف، طرية داكنة من الدبس والدهن الحر بين طبقتين من جوز الهند.
course: sweet
serves: 12
minutes: {prep: 15, cook: 55, wait: 120}
equipment: [فرن]
picture: tray-sweet brown square
steps:
- do: نخفق الحليب الدافئ والسكر ودبس التمر والهيل، ونضيف الدقيق تدريجيًا حتى ينعم الخليط.
  add: [milk 2 cup, sugar 200 g, date-molasses 170 g, ground-cardamom 1 tsp, flour 250 g]
  skill: [mix-batter]
- do: نسخّن السمن ونصب الخليط عليه بحذر، ونحرّك على نار هادئة 8 دقائق.
  add: [ghee 180 g]
  timer: 8
  cue: يثخن ويتشرب أكثر السمن.
- do: نفرش صينية بنصف جوز الهند، ونصب الخليط وننثر الباقي والجوز.
  add: [desiccated-coconut 80 g, walnut 40 g optional]
- do: نخبزه في فرن مسخّن على 170 درجة 45 دقيقة.
  timer: 45
  skill: [bake]
  cue: تتماسك الحواف ويصير لونه بنيًا.
- do: نتركه ساعتين قبل تقطيعه.
  wait: 120
