title: خبز بالثوم
aliases: [جارليك بريد, خبز بالثوم والجبن, Garlic Bread]
about: خبز فرنسي يتشرب زبدة الثوم في الفرن.
course: side
labels: [kids]
serves: 4
minutes: {prep: 10, cook: 10}
equipment: [فرن]
picture: topped-bread golden oval
steps:
- do: نخلط الزبدة بالثوم والبقدونس والملح.
  add: [butter 70 g (لينة) or olive-oil 4 tbsp, garlic 4 (مهروس), parsley 0.25, salt 0.25 tsp]
- do: نقطّع الخبز شرائح مائلة وندهنها وننثر الجبن.
  add: [baguette 1 or gluten-free-bread 8, mozzarella 100 g optional]
- do: نخبزها في فرن مسخّن على 200 درجة 10 دقائق.
  timer: 10
  skill: [bake]
  cue: تتحمر الحواف.
