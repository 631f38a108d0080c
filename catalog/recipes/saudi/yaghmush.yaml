title: يغمش
aliases: [يغمش حجازي, يقمش, Yaghmush]
about: "أخو المنتو المخبوز: عجين مخمّر يُجمع على اللحم والبصل ويُحمَّر في الفرن."
course: main
labels: [classic, ramadan]
serves: 6
minutes: {prep: 60, cook: 40, wait: 75}
equipment: [فرن]
picture: buns golden ball
steps:
- do: نعجن الدقيق والخميرة والملح بالماء والزيت، ونغطيه ساعة.
  group: للعجين
  add: [flour 500 g, yeast 2 tsp, salt 1 tsp, water 280 ml, vegetable-oil 4 tbsp]
  wait: 60
  skill: [knead, proof]
- do: نقلّب اللحم مع البصل والطماطم والبهارات والملح في مقلاة على نار متوسطة 15 دقيقة ونبرّده.
  group: للحشوة
  add: [minced-lamb 450 g, onion 3 (مفروم), tomato 1 (مفرومة ناعمًا), cumin 2 tsp, black-pepper 1 tsp, salt 1.25 tsp]
  timer: 15
  skill: [brown]
  cue: يجف ولا أثر للون الوردي.
- do: نفرد كرات صغيرة ونحشوها، ونجمع أطرافها ثنيات كالصرة، ونتركها 15 دقيقة.
  wait: 15
  skill: [roll-dough, pleat-dumplings]
- do: ندهنها بالبيض وننثر حبة البركة، ونخبزها في فرن مسخَّن إلى 200 درجة 22 دقيقة.
  add: [egg 1 or vegetable-oil 1 tbsp, nigella 2 tsp]
  timer: 22
  skill: [bake]
  cue: تصير ذهبية.
