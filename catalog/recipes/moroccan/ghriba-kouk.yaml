title: غريبة الكوك والسميد
aliases: [غريبة جوز الهند المغربية, Moroccan Coconut Ghriba]
about: غريبة البيوت في عيد الفطر، يعطيها السميد قضمة خشنة خفيفة.
course: sweet
serves: 12
minutes: {prep: 25, cook: 15, wait: 20}
equipment: [فرن]
picture: biscuits white disc
steps:
- do: نخفق البيض والسكر، ثم نضيف الزيت وبشر الليمون.
  add: [egg 3, sugar 140 g, vegetable-oil 90 ml, lemon-zest 2 tsp]
  skill: [whisk]
- do: نضيف جوز الهند والسميد والبيكنج باودر، ونترك الخليط 20 دقيقة.
  add: [desiccated-coconut 250 g, fine-semolina 140 g, baking-powder 2 tsp]
  wait: 20
- do: نكوّره ونغمس الكرات في السكر البودرة، ونضغطها قليلًا في صينية.
  add: [powdered-sugar 70 g]
  skill: [shape-balls]
- do: نخبزها في فرن مسخَّن إلى 180 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: تتشقق ويذهّب أسفلها.
