title: فتة مصرية بالخل والثوم
aliases: [فتة اللحمة, فتة العيد, Egyptian Fattah]
about: غداء أول أيام عيد الأضحى، خبز محمص وأرز ولحم مسلوق مع طشة الخل والثوم.
course: main
labels: [classic, eid, guests]
serves: 6
minutes: {prep: 25, cook: 145}
equipment: [فرن]
picture: fatteh red
steps:
- do: نغلي اللحم في الماء ونزيل الرغوة، ونضيف البصل والهيل وورق الغار والملح، ونسلقه مغطى على نار هادئة 90 دقيقة.
  add: [beef-shank 1 kg (قطع كبيرة), water 2.5 l, onion 1, cardamom 5, bay-leaf 2, salt 2 tsp]
  timer: 90
  skill: [skim, simmer]
  cue: يتفتت اللحم بالشوكة.
- do: نقلّب الأرز المغسول في السمن، ونضيف الماء والملح ونغطيه على نار هادئة 20 دقيقة.
  group: للأرز والخبز
  add: [short-grain-rice 2.5 cup, ghee 1 tbsp or vegetable-oil, water 3.25 cup, salt 1.5 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: يجف الماء وينضج الأرز.
- do: نقطّع الخبز مربعات ونقلّبه بالسمن، ونحمّصه في فرن مسخّن مسبقًا على 190 درجة 12 دقيقة.
  add: [baladi-bread 3 or gluten-free-bread 6, ghee 2 tbsp or vegetable-oil]
  timer: 12
  skill: [toast]
  cue: يصير ذهبيًا مقرمشًا.
- do: نحمّر الثوم في السمن دقيقتين ونطفئه بالخل، ثم نخلط نصفه بمغرفتين من المرق ونتركه جانبًا.
  group: للصلصة
  add: [garlic 10 (مهروس), ghee 2 tbsp or vegetable-oil, vinegar 4 tbsp]
  timer: 2
  skill: [tasha]
  cue: يصفرّ الثوم قبل صب الخل.
- do: نضيف الطماطم والملح إلى النصف الباقي، ونسبّكه 15 دقيقة.
  add: [passata 2 cup, salt 0.5 tsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نسقي الخبز بمرق الخل والثوم، ونغطيه بالأرز ثم الصلصة واللحم.
  skill: [layer]
