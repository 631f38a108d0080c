title: لاكسا بالكاري
aliases: [لكسا, شوربة لاكسا الماليزية, Curry Laksa]
about: نودلز في مرق جوز هند حار، من امتزاج المطبخين الصيني والملايوي.
course: main
serves: 4
minutes: {prep: 25, cook: 30}
equipment: [خلاط]
picture: noodle-soup orange
steps:
- do: نطحن الشالوت والثوم والفلفل الأحمر وعشبة الليمون والخولنجان والروبيان المجفف والكاري.
  add: [shallot 6, garlic 4, red-chili 5, lemongrass 2, galangal 20 g, dried-shrimp 2 tbsp optional, curry-powder 1.5 tbsp]
  skill: [blend]
- do: نحمّر المعجون في الزيت على نار متوسطة 10 دقائق.
  add: [vegetable-oil 4 tbsp]
  timer: 10
  skill: [bhuna]
  cue: ينفصل الزيت.
- do: نضيف المرق وحليب جوز الهند والدجاج والملح والسكر ونطهو على نار هادئة 15 دقيقة.
  add: [chicken-stock 900 ml, coconut-milk 400 ml, chicken-thigh 350 g (شرائح بلا عظم), salt 1.5 tsp, sugar 2 tsp]
  timer: 15
  cue: لا أثر للون الوردي.
- do: نضيف الروبيان إلى المرق، ونسلق شعيرية الأرز وحدها، 4 دقائق.
  add: [shrimp 200 g optional, rice-vermicelli 250 g]
  timer: 4
  cue: يتورد الروبيان وتلين الشعيرية.
- do: نغمر الشعيرية بالمرق ونقدمها بالنعناع والليمون الأخضر.
  add: [mint 0.25, lime 1]
