title: أولان
aliases: [قرع ولوبيا بحليب جوز الهند, Olan]
about: ألطف أطباق كيرلا، قرع ولوبيا في حليب جوز الهند بلا بهارات مطحونة.
course: side
serves: 4
minutes: {prep: 10, cook: 20}
picture: stew white
steps:
- do: نطهو القرع الأخضر والقرع العسلي مع الفلفل الأخضر والملح والماء، مغطاة 12 دقيقة.
  add: [bottle-gourd 350 g (شرائح مربعة), pumpkin 200 g (شرائح مربعة), green-chili 3 (مشقوق), salt 1 tsp, water 1 cup]
  timer: 12
  skill: [simmer]
  cue: تصير الشرائح شفافة.
- do: نضيف اللوبيا وحليب جوز الهند ونسخّن على نار هادئة 6 دقائق.
  add: [cooked-black-eyed-pea 200 g, coconut-milk 250 ml]
  timer: 6
  cue: يسخن دون أن يغلي.
- do: نطفئ النار ونضيف ورق الكاري وزيت جوز الهند ونغطيه حتى التقديم.
  add: [curry-leaf 12, coconut-oil 1 tbsp]
