title: كعك أساور
aliases: [كعك بعجوة فلسطيني, كعك العيد الفلسطيني, Kaak Asawer]
about: حلقات رفيعة بالتمر واليانسون وزيت الزيتون، تجتمع لها الجارات قبل العيد.
course: sweet
labels: [eid]
serves: 12
minutes: {prep: 70, cook: 20, wait: 60}
equipment: [فرن]
picture: biscuits golden ring
steps:
- do: نخلط الدقيق والسميد والسكر والخميرة واليانسون والشمر وحبة البركة، ونفركها بزيت الزيتون.
  group: للعجين
  add: [flour 400 g, fine-semolina 150 g, sugar 50 g, yeast 1 tsp, anise 1 tbsp (مطحون), fennel-seed 2 tsp (مطحون), nigella 1 tbsp, olive-oil 200 ml]
  skill: [rub-in]
- do: نعجنها بالماء الدافئ ونريحها ساعة.
  add: [water 170 ml]
  wait: 60
  skill: [knead]
- do: ندعك معجون التمر بالقرفة وزيت الزيتون، ونفتله حبالًا رفيعة.
  group: للحشوة
  add: [date-paste 450 g, cinnamon 1 tsp, olive-oil 2 tbsp]
- do: نبسط قطعة عجين شريطًا ونغلّف بها حبل تمر، ثم نفتلها ونصل طرفيها سوارًا.
  skill: [stuff, shape-dough]
- do: نخبزه في فرن مسخَّن إلى 200 درجة 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: يصير ذهبيًا.
