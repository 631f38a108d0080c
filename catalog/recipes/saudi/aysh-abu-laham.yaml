title: عيش أبو اللحم
aliases: [عيش باللحم, عيش باللحم حجازي, Aish Abu Laham]
about: قرص مكي سميك الحافة يُغطى باللحم والكراث والطحينة.
course: main
labels: [ramadan]
serves: 6
minutes: {prep: 30, cook: 40, wait: 80}
equipment: [فرن]
picture: topped-bread golden disc
steps:
- do: نعجن الدقيق والخميرة والملح وحبة البركة بالماء والزيت، ونغطيه ساعة.
  group: للعجين
  add: [flour 400 g, yeast 2 tsp, salt 1 tsp, nigella 1 tsp, water 250 ml, vegetable-oil 3 tbsp]
  wait: 60
  skill: [knead, proof]
- do: نقلّب اللحم والبصل والفلفل الأسود والملح في مقلاة على نار متوسطة 12 دقيقة.
  group: للوجه
  add: [minced-lamb 450 g, onion 2 (مفروم), black-pepper 1 tsp, salt 1.25 tsp]
  timer: 12
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نخفق الطحينة بالخل والماء، ونخلطها باللحم والكراث.
  add: [tahini 120 g or sunflower-seed-butter, vinegar 2 tbsp, water 100 ml, baladi-leek 200 g (مفروم)]
  skill: [whisk]
- do: نفرد العجين في صينية مدهونة بالزيت ونرفع حافته، ونوزع الخليط ونتركه 20 دقيقة.
  add: [vegetable-oil 2 tsp]
  wait: 20
  skill: [shape-dough]
- do: نخبزه في فرن مسخَّن إلى 200 درجة 28 دقيقة.
  timer: 28
  skill: [bake]
  cue: تتحمر الحافة والقاع.
