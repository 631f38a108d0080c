title: شيش برك
aliases: [ششبرك, شيشبرك, آذان الشايب, Shish Barak]
about: قبعات عجين صغيرة محشوة باللحم، تُحمَّص ثم تُطبخ في اللبن بالكزبرة والثوم.
course: main
labels: [classic, ramadan, guests]
serves: 6
minutes: {prep: 75, cook: 50, wait: 30}
equipment: [فرن, شوبك]
picture: dumplings white
steps:
- do: نعجن الدقيق والملح بالماء، ونريح العجينة مغطاة 30 دقيقة.
  group: للعجين
  add: [flour 300 g, salt 0.5 tsp, water 170 ml]
  wait: 30
  skill: [knead]
- do: نحمّر اللحم مع البصل والبهارات والملح 10 دقائق ونتركه يبرد.
  group: للحشوة
  add: [minced-lamb 300 g, onion 1 (مفروم), seven-spice 1 tsp, salt 0.5 tsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نرقّ العجينة ونقطعها دوائر صغيرة، ونحشو كل دائرة ونطبقها هلالًا ثم نلصق طرفيه.
  skill: [roll-dough, pleat-dumplings]
- do: نحمّصها في فرن مسخَّن إلى 190 درجة 12 دقيقة.
  timer: 12
  skill: [bake]
  cue: تجف وتتورد قليلًا.
- do: نخفق الزبادي والماء والنشا والملح، ونحرّك على نار متوسطة 12 دقيقة.
  group: للّبن
  add: [yogurt 1.5 kg, water 2 cup, cornstarch 3 tbsp, salt 1.5 tsp]
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي دون أن يتخثر.
- do: نسقط الحبات فيه ونطهوها دون غطاء على نار هادئة 12 دقيقة.
  timer: 12
  skill: [simmer]
  cue: تطفو وتطرى.
- do: نشوّح الثوم والكزبرة في السمن دقيقة ونسكبهما في القدر.
  add: [garlic 5 (مهروس), cilantro 0.5 (مفرومة), ghee 2 tbsp or olive-oil]
  timer: 1
  skill: [tasha]
  cue: تفوح رائحة الثوم.
