title: كيكة الكاكاو بصوص الشوكولاتة
aliases: [كيكة شوكولاتة بدون غلوتين وبيض, كيكة شوكولاتة بدون جلوتين, كيكة شوكولاتة بدون حليب, Gluten-Free Eggless Chocolate Cake]
about: مربعات داكنة طرية من دقيق الأرز، يمسكها السيليوم ويغطيها صوص لامع.
course: sweet
labels: [kids]
serves: 9
minutes: {prep: 20, cook: 37, wait: 70}
equipment: [فرن, قالب مربع 20 سم]
picture: cake dark square
steps:
- do: نذيب الكاكاو والسكر في الماء الساخن، ونخفق معهما السيليوم وهريس التفاح والزيت، وننتظر 10 دقائق نسخّن خلالها الفرن على 175 درجة.
  group: للكيكة
  add: [cocoa 40 g, sugar 180 g, water 230 ml (ساخن), psyllium 1 tbsp (قشور كاملة), applesauce 100 g, vegetable-oil 80 ml]
  wait: 10
  cue: يفتر المزيج ويغلظ قليلًا.
- do: نخلط دقيق الأرز والنشا والبيكربونات والملح، ونحرّكها في المزيج حتى ينعم، ونختم بالخل.
  add: [rice-flour 140 g (ناعم), cornstarch 60 g, baking-soda 1 tsp, salt 0.25 tsp, vinegar 1 tbsp]
  skill: [mix-batter]
- do: نصبّه حالًا في القالب فوق ورق زبدة، ونخبزه على 175 درجة 35 دقيقة.
  add: [baking-paper]
  timer: 35
  skill: [bake]
  cue: يثبت الوسط ولا يحمل العود إلا فتاتًا قليلًا.
- do: نبرّد الكيكة في قالبها ساعة.
  wait: 60
- do: نحرّك الكاكاو والسكر والنشا في حليب جوز الهند البارد، ونرفعه على نار هادئة حتى يبقبق، ثم نطهوه دقيقتين مع التحريك.
  group: للصوص
  add: [cocoa 2 tbsp, sugar 50 g, cornstarch 2 tsp, coconut-milk 160 ml]
  timer: 2
  cue: يلمع ويكسو ظهر الملعقة.
- do: نوزّع الصوص دافئًا على الوجه، ونقطّع الكيكة مربعات.
