title: لحم مشوي بالفرن
aliases: [لحم بالفرن, لحمة في الفرن, صينية لحم, Oven-Roasted Lamb]
about: قطع لحم تطرى مغطاة في الفرن ثم تُكشف لتتحمر، بلا فحم ولا أسياخ.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 12, cook: 135}
equipment: [فرن, صينية عميقة]
picture: roast brown
steps:
- do: نسخّن الفرن إلى 170 درجة، وندعك اللحم بالزيت والثوم والبهارات والملح والفلفل الأسود.
  add: [lamb-shoulder 1.2 kg (قطع كبيرة بالعظم), olive-oil 2 tbsp, garlic 5 (مهروس), mixed-spice 2 tsp, salt 1.75 tsp, black-pepper 0.5 tsp]
- do: نرصّه في الصينية فوق البصل وورق الغار ونصب الماء من الجانب، ونغطيها بإحكام بورق الألمنيوم وندخلها الفرن على 170 درجة 120 دقيقة.
  add: [onion 2 (شرائح سميكة), bay-leaf 2, water 1 cup, foil]
  timer: 120
  skill: [roast]
  cue: ينفصل اللحم عن العظم بالشوكة، وإلا نعيده مغطى حتى يطرى.
- do: نكشف الصينية بحذر من البخار ونسقي اللحم من مرقه، ونحمّره على 220 درجة 15 دقيقة.
  timer: 15
  cue: يصير وجهه بنيًا وأطرافه مقرمشة.
