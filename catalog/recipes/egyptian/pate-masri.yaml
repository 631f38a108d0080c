title: باتيه بالجبنة
aliases: [باتيه الأفران, باتيه مصري, Egyptian Cheese Pate Pastry]
about: مورّق الأفران الإفرنجية في مصر، مستطيل طري بحشوة الجبن الأبيض.
course: bread
labels: [kids]
serves: 8
minutes: {prep: 60, cook: 20, wait: 210}
equipment: [فرن, نشابة]
picture: turnovers golden square
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالحليب حتى ينعم، ونبرّد العجين مغطى ساعة.
  add: [flour 500 g, yeast 2 tsp, sugar 3 tbsp, salt 1 tsp, milk 310 ml]
  wait: 60
  skill: [knead]
- do: ندق الزبدة الباردة لوحًا، ونغلفها بالعجين المفرود، ثم نفرده مستطيلًا ونطويه أثلاثًا.
  add: [butter 220 g]
  skill: [roll-dough, laminate]
- do: نكرر الفرد والطي مرتين، ونبرّده بين الطيات وبعدها مدة مجموعها 90 دقيقة.
  wait: 90
- do: نفرده ونقطّعه مربعات، ونضع في كل منها الجبن ونطويه مستطيلًا، ثم نخمّره ساعة.
  add: [white-cheese 250 g]
  wait: 60
  skill: [proof]
- do: ندهنه بالبيض ونخبزه في فرن مسخّن مسبقًا على 200 درجة 20 دقيقة.
  add: [egg 1 or milk 3 tbsp]
  timer: 20
  skill: [bake]
  cue: يصير ذهبيًا وتظهر طبقاته.
