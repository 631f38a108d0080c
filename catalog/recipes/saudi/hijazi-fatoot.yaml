title: فتوت حجازي
aliases: [خبز فتوت, فتوت بالشمر, Hijazi Fatoot]
about: أقراص بر هشة بالسمن والشمر واليانسون، تُؤكل مع الجبن والشاي.
course: bread
serves: 6
minutes: {prep: 20, cook: 22, wait: 90}
equipment: [فرن]
picture: buns brown disc
steps:
- do: نفرك الدقيق بنوعيه بالسمن مع الشمر واليانسون وحبة البركة والملح.
  add: [whole-wheat-flour 300 g, flour 200 g, ghee 100 g or vegetable-oil 90 ml, fennel-seed 2 tsp, anise 1 tsp, nigella 2 tsp, salt 1.25 tsp]
  skill: [rub-in]
- do: نعجنه بالخميرة والسكر والماء ونغطيه ساعة.
  add: [yeast 2 tsp, sugar 1 tbsp, water 260 ml]
  wait: 60
  skill: [knead, proof]
- do: نفرده أقراصًا بسمك الإصبع ونحززها مربعات، ونتركها 30 دقيقة.
  wait: 30
  skill: [shape-dough]
- do: نخبزها في فرن مسخَّن إلى 200 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: تتحمر من الوجهين.
