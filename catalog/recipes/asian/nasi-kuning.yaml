title: أرز إندونيسي أصفر
aliases: [ناسي كونينغ, Nasi Kuning]
about: أرز الأفراح، يُكبس مخروطًا عاليًا وتُرص حوله الأطباق.
course: side
serves: 5
minutes: {prep: 8, cook: 20, wait: 10}
picture: rice-platter yellow
steps:
- do: نغسل الأرز ونضعه مع حليب جوز الهند والماء والكركم والملح وعشبة الليمون وورق الليمون، ونحرّكه 4 دقائق.
  add: [jasmine-rice 400 g, coconut-milk 220 ml, water 400 ml, turmeric 1.5 tsp, salt 1.25 tsp, lemongrass 2, lime-leaf 3]
  timer: 4
  cue: يبدأ الغليان.
- do: نغطيه على أهدأ نار 16 دقيقة.
  timer: 16
  skill: [absorb-rice]
  cue: يتشرب السائل.
- do: نتركه 10 دقائق، ثم نرفع الأعشاب ونكبسه في قالب ونقلبه.
  wait: 10
