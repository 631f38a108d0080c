title: مندي اللحم
aliases: [مندي لحم, مندي حضرمي, Lamb Mandi]
about: يُعلَّق اللحم في حضرموت داخل تنور محفور يُسدّ بالطين، ويقوم مقامه هنا قدر محكم في الفرن.
course: main
labels: [classic, eid, guests]
serves: 6
minutes: {prep: 35, cook: 220, wait: 140}
equipment: [فرن, قدر فرن عميق بشبك]
picture: rice-platter yellow
steps:
- do: ندعك اللحم بالملح والبهارات والزعفران والزيت، ونتركه في الثلاجة ساعتين.
  group: للحم
  add: [lamb-shoulder 2 kg (قطع كبيرة بالعظم), salt 1 tbsp, mandi-spice 2 tbsp, saffron pinch, vegetable-oil 2 tbsp]
  wait: 120
  skill: [marinate]
- do: نضع الماء والبصل والهيل والقرنفل والغار في القدر، ونرص اللحم على شبك فوقها. نسد القدر بطبقات من ورق الألمنيوم ثم الغطاء، ونطهوه في فرن مسخّن مسبقًا على 170 درجة 180 دقيقة دون فتح.
  add: [water 1.2 l, onion 2 (مفروم), cardamom 8, clove 5, bay-leaf 2, foil 3]
  timer: 180
  skill: [sealed-roast]
  cue: ينفصل اللحم عن العظم بلمسة.
- do: نغسل الأرز وننقعه 20 دقيقة ثم نصفيه.
  group: للأرز
  add: [basmati-rice 750 g]
  wait: 20
  skill: [soak]
- do: نرفع اللحم والشبك، ونضيف إلى المرق الأرز والملح والفلفل الحار. نغرف من المرق أو نزيده ماءً ساخنًا حتى يعلو الأرز بسنتيمتر، وحين يغلي نغطيه على نار هادئة 20 دقيقة.
  add: [salt 2 tsp, green-chili 2]
  timer: 20
  skill: [absorb-rice]
  cue: يجف المرق وتتفلفل الحبات.
- do: نحمّر اللحم مكشوفًا على 240 درجة 10 دقائق.
  timer: 10
  skill: [broil]
  cue: تتحمر أطرافه.
- do: نضع اللحم على الأرز ومعه جمرة فحم في وعاء معدني، ونقطر عليها الزيت ونغطي 5 دقائق قرب نافذة مفتوحة، ثم نرفعها.
  group: للتدخين
  add: [charcoal 1, vegetable-oil 1 tsp]
  timer: 5
  skill: [smoke]
  cue: تفوح رائحة الدخان من الأرز.
