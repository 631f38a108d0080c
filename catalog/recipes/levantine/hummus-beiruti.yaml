title: حمص بيروتي
aliases: [حمص بالبقدونس والفلفل, Hummus Beiruti]
about: حمص أكثر ثومًا وحرارة من المعتاد، يُخلط بالبقدونس المفروم.
course: side
serves: 4
minutes: {prep: 15}
equipment: [محضّرة طعام]
picture: dip cream
steps:
- do: نطحن الحمص مع الطحينة وعصير الليمون والثوم والكمون والملح والماء.
  add: [cooked-chickpea 480 g, tahini 80 g or sunflower-seed-butter, lemon-juice 5 tbsp, garlic 3, cumin 1 tsp, salt 0.75 tsp, water 4 tbsp]
  skill: [blend]
- do: نفرم البقدونس والفلفل الحار والخيار المخلل ناعمًا، ونقلّبها فيه بالملعقة.
  add: [parsley 0.5, green-chili 1, pickled-cucumber 1]
  skill: [chop]
- do: نفرده ونسقيه بزيت الزيتون.
  add: [olive-oil 3 tbsp]
