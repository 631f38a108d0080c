title: فتة كوارع
aliases: [فتة الكوارع, كوارع مخلية, Trotters Fattah]
about: طبق المسامط في السيدة زينب والحسين، كوارع تُسلق ساعات ثم تُخلى من عظمها.
course: main
labels: [eid]
serves: 6
minutes: {prep: 45, cook: 260}
equipment: [فرن]
picture: fatteh cream
steps:
- do: نكشط الكوارع وندعكها بالخل، ونغليها في ماء يغمرها 10 دقائق ثم نرمي ماءها.
  add: [trotters 2 kg (بقرية منظفة ومقطعة), vinegar 4 tbsp]
  timer: 10
  skill: [blanch]
  cue: تطفو رغوة كثيفة.
- do: نغمرها بالماء الجديد مع البصل والهيل والمستكة وورق الغار والملح، ونسلقها مغطاة على نار هادئة 210 دقائق.
  add: [water 3.5 l, onion 2, cardamom 6, mastic 3, bay-leaf 3, salt 1 tbsp]
  timer: 210
  skill: [simmer]
  cue: يصير الجلد هلاميًا وينفصل عن العظم.
- do: حين تفتر ننزع عظامها كلها ونتحسس العظام الصغيرة بين المفاصل، ثم نقطّعها ونعيدها إلى المرق المصفى.
  skill: [debone]
- do: نقلّب الأرز في السمن، ونضيف الماء والملح ونغطيه على نار هادئة 20 دقيقة.
  group: للفتة
  add: [short-grain-rice 2.5 cup, ghee 1 tbsp or vegetable-oil, water 3.25 cup, salt 1.5 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: ينضج الأرز ويجف.
- do: نحمّص الخبز مقطعًا في فرن مسخّن مسبقًا على 190 درجة 10 دقائق.
  add: [baladi-bread 3 or gluten-free-bread 6]
  timer: 10
  cue: يقرمش.
- do: نحمّر الثوم في السمن ونطفئه بالخل، ونرفع نصفه، ثم نطبخ الطماطم في الباقي 10 دقائق.
  add: [garlic 12 (مهروس), ghee 3 tbsp or vegetable-oil, vinegar 4 tbsp, passata 1.5 cup]
  timer: 10
  skill: [tasha]
  cue: تثخن الصلصة.
- do: نسقي الخبز بالمرق الساخن والثوم المرفوع، ونضع فوقه الأرز والكوارع والصلصة.
