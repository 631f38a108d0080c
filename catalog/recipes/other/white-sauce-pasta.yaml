title: مكرونة وايت صوص
aliases: [مكرونة بالصوص الأبيض, باستا بالصلصة البيضاء, معكرونة بالحليب, White Sauce Pasta]
about: معكرونة بصلصة حليب خفيفة تُعدّ على الموقد بلا فرن.
course: main
labels: [kids]
serves: 4
minutes: {prep: 5, cook: 20}
picture: short-pasta white
steps:
- do: نسلق المعكرونة في ماء مغلي مملح 10 دقائق ثم نصفيها.
  add: [penne 400 g or gluten-free-pasta, water, salt]
  timer: 10
  skill: [boil-pasta]
  cue: تلين دون أن تتعجن.
- do: نذيب الزبدة على نار متوسطة، ونقلّب فيها الثوم والدقيق دقيقة.
  add: [butter 40 g or vegan-butter, garlic 2 (مهروس), flour 3 tbsp or rice-flour]
  timer: 1
  skill: [roux]
  cue: يرغو الخليط ولا يتلون.
- do: نصب الحليب بالتدريج ونحن نخفق، ونضيف الملح والفلفل الأبيض وجوزة الطيب، ونحرّك 6 دقائق.
  add: [milk 700 ml or oat-milk or rice-milk, salt 0.75 tsp, white-pepper 0.25 tsp, nutmeg pinch]
  timer: 6
  skill: [whisk]
  cue: تصير الصلصة ناعمة سهلة السكب.
- do: نطفئ النار ونضيف الموزاريلا، ثم نقلّب المعكرونة في الصلصة ونرش الأوريغانو ونقدمها فورًا.
  add: [mozzarella 80 g optional (مبشورة), oregano 0.5 tsp]
