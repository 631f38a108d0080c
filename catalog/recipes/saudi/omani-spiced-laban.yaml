title: لبن عماني بالزعتر
aliases: [لبن بالكمون, لبن مبهر, Omani Spiced Laban]
about: لبن بارد بالزعتر الجبلي والكمون، يُشرب مع التمر في الظهيرة.
course: drink
serves: 4
minutes: {prep: 8}
picture: cold-drink white
steps:
- do: ندق الزعتر والكمون والفلفل الحار مع الملح.
  add: [dried-thyme 1 tsp, cumin 0.5 tsp, green-chili 0.5, salt 0.5 tsp]
  skill: [pound]
- do: نخفقها في اللبن والماء البارد حتى يرغو.
  add: [buttermilk 750 ml or soy-yogurt 600 g, water 1 cup]
  skill: [whisk]
