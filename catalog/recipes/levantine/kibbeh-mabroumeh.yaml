title: كبة مبرومة
aliases: [مبرومة بالفستق, كبة رول, Kibbeh Mabroumeh]
about: كبة المناسبات في حلب، تُلف أسطوانات حول اللحم والفستق فيظهر أخضره عند التقطيع.
course: main
serves: 6
minutes: {prep: 60, cook: 45, wait: 20}
equipment: [فرن, محضّرة طعام]
picture: rolls brown spiral
steps:
- do: نغسل البرغل ونتركه مع الماء 20 دقيقة.
  group: للعجينة
  add: [fine-bulgur 300 g, water 0.5 cup]
  wait: 20
  skill: [soak]
- do: نطحنه مع اللحم والبصل والبهارات والملح، وندعكه حتى ينعم.
  add: [minced-beef 400 g (بلا دهن), onion 1, kibbeh-spice 2 tsp, salt 1.25 tsp]
  skill: [knead]
- do: نخلط اللحم بالفستق والبهار الحلو والملح.
  group: للحشوة
  add: [minced-lamb 350 g, pistachio 100 g or pumpkin-seed, allspice 1 tsp, salt 0.75 tsp]
- do: نرقّ العجينة مستطيلات على النايلون، ونمد الحشوة عليها ونبرمها بإحكام، ثم ننزع النايلون ونسدّ الأطراف.
  add: [cling-film]
  skill: [shape-kibbeh]
- do: نرصّها في صينية ونقطّعها قطعًا قصيرة ونسكب السمن، ونخبزها في فرن مسخَّن إلى 190 درجة 45 دقيقة.
  add: [ghee 120 g or olive-oil]
  timer: 45
  skill: [bake]
  cue: تحمرّ ويبلغ داخلها 74 درجة.
