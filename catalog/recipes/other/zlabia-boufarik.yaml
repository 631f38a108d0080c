title: زلابية بوفاريك
aliases: [زلابية جزائرية, زلابية بوفاريك بالسميد, Zlabia Boufarik]
about: زلابية سميكة مستطيلة من السميد المخمر، تتوارثها عائلات مدينة بوفاريك.
course: sweet
labels: [ramadan]
serves: 10
minutes: {prep: 30, cook: 40, wait: 240}
equipment: [قمع واسع]
picture: fried-sweet orange finger
steps:
- do: نخفق السميد والدقيق والخميرة والملح بالماء الدافئ حتى يصير خليطًا ثخينًا ينساب.
  add: [fine-semolina 400 g, flour 100 g, yeast 1 tsp, salt 0.25 tsp, water 480 ml]
- do: نغطيه 4 ساعات حتى يمتلئ بالفقاعات، ثم نحرّكه.
  wait: 240
  skill: [proof]
- do: نغلي السكر والماء وعصير الليمون 15 دقيقة، ونضيف ماء الزهر.
  add: [sugar 600 g, water 300 ml, lemon-juice 1 tbsp, orange-blossom-water 2 tbsp]
  timer: 15
  cue: يصير بقوام العسل.
- do: نصب الخليط من القمع خطوطًا متلاصقة في زيت غزير على 175 درجة، ونقليها 3 دقائق لكل وجه.
  add: [vegetable-oil]
  timer: 3
  skill: [pipe-fry]
  cue: تصير ذهبية غامقة.
- do: نغمسها فورًا في القطر الدافئ ونصفيها على شبك.
