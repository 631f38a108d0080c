title: بوظة عربية
aliases: [بوظة شامية, بوظة دق, Booza]
about: بوظة دمشق المطاطة بالسحلب والمستكة، تُدق ثم تُلف بالفستق.
course: sweet
serves: 8
minutes: {prep: 45, cook: 20, wait: 480}
equipment: [مجمّدة, مدقة خشب]
picture: ice-cream white
steps:
- do: ندق المستكة مع قليل من السكر، ثم نخلطها ببقيته وبمسحوق السحلب.
  add: [mastic 0.25 tsp, sugar 180 g, sahlab 1 tbsp (نقي)]
  skill: [pound]
- do: نسخّن الحليب والكريمة وننثر الخليط مع الخفق، ونطهو على نار هادئة 20 دقيقة.
  add: [milk 800 ml, whipping-cream 250 ml]
  timer: 20
  skill: [simmer]
  cue: يثخن ويمط خلف الملعقة.
- do: نضيف ماء الورد، وبعد أن يبرد نجمّده 4 ساعات، ونخرجه مرارًا لندقه ونمطّه.
  add: [rose-water 1 tbsp]
  wait: 240
  skill: [pound]
- do: نبسطه على الفستق ونلفه أسطوانة، ونجمّده 4 ساعات ثم نقطّعه.
  add: [pistachio 100 g optional (مجروش)]
  wait: 240
  skill: [set]
