title: فول باللبن
aliases: [فول بلبن وطحينة, Ful bil Laban]
about: الصحن الثاني عند فوّالي دمشق، فول ساخن في لبن بالطحينة.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 10}
picture: beans white
steps:
- do: نسخّن الفول في الماء 10 دقائق ثم نصفيه.
  add: [cooked-fava-bean 600 g, water 1 cup]
  timer: 10
  skill: [simmer]
  cue: يسخن ويطرى.
- do: نخفق الزبادي بالطحينة والثوم وعصير الليمون والملح.
  add: [yogurt 350 g or soy-yogurt, tahini 3 tbsp optional, garlic 2 (مهروس), lemon-juice 2 tbsp, salt 0.75 tsp]
  skill: [whisk]
- do: نقلّب الفول فيه، ونزيّنه بالطماطم والبقدونس والكمون وزيت الزيتون.
  add: [tomato 1 (مفرومة), parsley 0.25 (مفروم), cumin 1 tsp, olive-oil 3 tbsp]
