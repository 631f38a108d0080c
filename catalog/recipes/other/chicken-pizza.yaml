title: بيتزا الدجاج
aliases: [بيتزا دجاج, بيتزا بالفراخ, بيتزا تشيكن, Chicken Pizza]
about: بيتزا البيت بعجينة طرية وقطع دجاج متبّلة وفلفل ملوّن.
course: main
labels: [kids]
serves: 4
minutes: {prep: 25, cook: 25, wait: 60}
equipment: [فرن, صينية واسعة]
picture: pizza golden
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء والزيت حتى تنعم العجينة.
  add: [flour 375 g, yeast 1.5 tsp, sugar 1 tsp, salt 1 tsp, water 230 ml (دافئ), olive-oil 2 tbsp]
  skill: [knead]
- do: نغطيها ونتركها في مكان دافئ ساعة.
  wait: 60
  skill: [proof]
  cue: يتضاعف حجمها.
- do: نقلّب الدجاج في الزيت مع البابريكا والثوم والملح على نار فوق المتوسطة 6 دقائق.
  add: [chicken-breast 300 g (مكعبات صغيرة), olive-oil 1 tbsp, paprika 1 tsp, garlic 2 (مهروس), salt 0.25 tsp]
  timer: 6
  skill: [saute]
  cue: يبيضّ قلبه ولا أثر للون الوردي.
- do: ندهن الصينية بالزيت ونفرد فيها العجينة، ونوزع صلصة البيتزا ثم الموزاريلا والدجاج والفلفل الرومي والزيتون.
  add: [olive-oil 1 tsp, pizza-sauce 160 g or passata, mozzarella 250 g or vegan-cheese, bell-pepper 1 (شرائح), black-olive 40 g (حلقات)]
  skill: [roll-dough]
- do: نخبزها في الرف الأسفل من فرن مسخّن على 240 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: يتحمر القاع والحواف.
