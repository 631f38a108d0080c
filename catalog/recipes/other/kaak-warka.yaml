title: كعك الورقة
aliases: [كعك ورقة زغوان, كعك ورقة, Kaak Warka]
about: حلقات بيضاء محشوة باللوز حملها الأندلسيون إلى زغوان، وتُعطّر هناك بماء النسري.
course: sweet
serves: 12
minutes: {prep: 75, cook: 20, wait: 120}
equipment: [فرن, شوبك]
picture: biscuits white ring
steps:
- do: نعجن الدقيق والزبدة والماء طويلًا حتى تنعم العجينة، ونغطيها ساعتين.
  add: [flour 350 g, butter 130 g or vegan-butter, water 90 ml]
  wait: 120
  skill: [knead]
- do: نعجن دقيق اللوز والسكر بماء الورد، ونبرمه حبالًا بسمك القلم.
  add: [almond-flour 300 g, powdered-sugar 150 g, rose-water 4 tbsp]
- do: نفرد العجين رقيقًا كالورق، ونلفه لفة واحدة حول الحشوة ونقص الزائد.
  skill: [roll-dough]
- do: نبرم الحبل حتى يختفي اللحام، ونقطعه بطول 12 سم ونصل طرفيه حلقة.
  skill: [shape-dough, seal-pastry]
- do: نخبزه في فرن مسخّن على 150 درجة 20 دقيقة.
  timer: 20
  cue: يجف قاعه ويبقى وجهه أبيض.
