title: صمون عراقي
aliases: [صمون حجري, صمون, Samoon]
about: خبز معيّن الشكل مدبب الطرفين، يُخبز على أرض فرن حجري.
course: bread
serves: 8
minutes: {prep: 30, cook: 24, wait: 105}
equipment: [فرن]
picture: buns golden diamond
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء الدافئ حتى تنعم العجينة.
  add: [bread-flour 500 g, yeast 2 tsp, sugar 1 tsp, salt 1.5 tsp, water 330 ml]
  skill: [knead]
- do: نغطيها 75 دقيقة حتى تتضاعف.
  wait: 75
  skill: [proof]
- do: نقسمها كرات، ونبرم طرفي كل كرة ونبسط وسطها لتصير معيّنًا.
  skill: [shape-dough]
- do: نغطيها 30 دقيقة، ونحمّي الفرن وفيه صينية مقلوبة على 250 درجة.
  wait: 30
- do: نمسحها بالماء ونخبزها دفعتين على الصينية الحامية 12 دقيقة.
  timer: 12
  cue: تنتفخ ويتبقع وجهها بالذهبي.
