title: باد سي إيو
aliases: [نودلز تايلندية عريضة بالصويا, Pad See Ew]
about: نودلز غير حارة تُترك لحظات دون تحريك ليتكرمل سكر صلصتها.
course: main
serves: 2
minutes: {prep: 12, cook: 15}
picture: noodles dark
steps:
- do: نسلق نودلز الأرز 5 دقائق ونشطفها.
  add: [rice-noodle 170 g (عريضة)]
  timer: 5
  cue: تلين ولا تتعجن.
- do: نقلّب الدجاج والثوم والبروكلي في الزيت على نار قوية 5 دقائق.
  add: [chicken-breast 180 g (شرائح), garlic 3, broccoli 150 g (شرائح), vegetable-oil 3 tbsp]
  timer: 5
  skill: [stir-fry]
  cue: لا أثر للون الوردي.
- do: نكسر البيض ونحرّكه، ثم نضيف النودلز وصلصة الصويا الداكنة وصلصة المحار والسكر، ونقلّب قليلًا خلال 3 دقائق.
  add: [egg 2 optional, dark-soy-sauce 1 tbsp or coconut-aminos, oyster-sauce 1.5 tbsp or coconut-aminos, sugar 2 tsp]
  timer: 3
  cue: ينعقد البيض وتتبقع النودلز.
