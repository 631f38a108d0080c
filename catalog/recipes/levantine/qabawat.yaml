title: قبوات
aliases: [قباوات, كرشات محشية, Qabawat]
about: جيوب من كرشة الغنم تُخاط وتُحشى بالأرز واللحم والحمص، وتُطبخ في ولائم الشتاء.
course: main
serves: 6
minutes: {prep: 90, cook: 205, wait: 30}
equipment: [إبرة]
picture: stuffed cream ball
steps:
- do: نكشط الكرشة ونفركها بالملح والخل، ونتركها 30 دقيقة ثم نشطفها مرارًا.
  add: [tripe 1.2 kg (غنم), salt, vinegar 1 cup]
  wait: 30
- do: نقصّها قطعًا بحجم الكف، ونخيط كل قطعة جيبًا له فتحة.
  add: [twine]
- do: نخلط الأرز المغسول باللحم والحمص والبهارات والملح، ونملأ الجيوب إلى نصفها ونخيطها.
  add: [short-grain-rice 350 g, minced-lamb 350 g, cooked-chickpea 150 g, seven-spice 1 tbsp, salt 1.5 tsp]
  skill: [stuff-casing]
- do: نغليها في الماء 10 دقائق ثم نرمي ماءها.
  add: [water]
  timer: 10
  skill: [blanch]
  cue: تنكمش وتطفو الرغوة.
- do: نغمرها بماء جديد مع البصل والغار والقرفة والملح، ونطهوها مغطاة على نار هادئة 180 دقيقة، ثم ننزع الخيوط.
  add: [water 3 l, onion 1, bay-leaf 3, cinnamon-stick 2, salt 2 tsp]
  timer: 180
  skill: [simmer]
  cue: تخترقها الشوكة ولا أثر للون الوردي في الحشوة.
