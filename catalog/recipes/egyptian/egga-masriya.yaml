title: عجة مصرية
aliases: [عجة بالخضرة في الفرن, Egyptian Eggah]
about: عجة سميكة كثيرة الخضرة، تُخبز في صينية وتُقطّع مثلثات.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 25}
equipment: [فرن, صينية صغيرة]
picture: omelette green
steps:
- do: نشوّح البصل والفلفل الرومي في السمن 5 دقائق.
  add: [onion 1 (مفروم), green-bell-pepper 1 (مفروم), ghee 2 tbsp or vegetable-oil]
  timer: 5
  skill: [saute]
  cue: يذبل البصل.
- do: نخفق البيض مع الدقيق والملح والكمون.
  add: [egg 6, flour 2 tbsp or chickpea-flour, salt 0.75 tsp, cumin 0.5 tsp]
  skill: [whisk]
- do: نضيف البقدونس والشبت والطماطم والبصل بسمنه، ونصب الخليط في صينية مدهونة بالزيت.
  add: [parsley 1 (مفروم), dill 0.5 (مفروم), tomato 1 (مفرومة), vegetable-oil 1 tbsp]
- do: نخبزها في فرن مسخّن مسبقًا على 190 درجة 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: تنتفخ ويتماسك وسطها.
