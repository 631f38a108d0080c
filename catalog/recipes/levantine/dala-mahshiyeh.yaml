title: ضلعة محشية
aliases: [ضلع خروف محشي, ضلعة, Stuffed Lamb Ribs]
about: طبق عيد الأضحى والفصح في فلسطين، يُفتح فيه جيب بين لحم الضلوع وعظمها للحشوة.
course: main
labels: [guests]
serves: 8
minutes: {prep: 45, cook: 236, wait: 15}
equipment: [فرن, إبرة]
picture: roast brown
steps:
- do: نحمّر اللحم في السمن 8 دقائق.
  group: للحشوة
  add: [minced-lamb 300 g, ghee 2 tbsp or olive-oil]
  timer: 8
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الأرز المغسول واللوز والبهارات والملح والماء، ونطهو مغطى على نار هادئة 8 دقائق.
  add: [short-grain-rice 400 g, almond 60 g optional (محمص), seven-spice 1 tbsp, salt 1.5 tsp, water 2 cup]
  timer: 8
  skill: [simmer]
  cue: يتشرب الأرز الماء ويبقى نصف ناضج.
- do: نفتح جيبًا واسعًا فوق عظام الضلوع، ونفركها بزيت الزيتون والبهارات والملح.
  group: للضلعة
  add: [lamb-ribs 3 kg (قطعة واحدة), olive-oil 3 tbsp, allspice 2 tsp, ground-cardamom 1 tsp, salt 1 tbsp]
- do: نملأ الجيب إلى ثلثيه ونخيطه بإحكام.
  add: [twine]
  skill: [stuff-whole]
- do: نضعها في صينية مع الماء والبصل والغار، ونغلّفها بورق الألمنيوم ونخبزها في فرن مسخَّن إلى 170 درجة 200 دقيقة.
  add: [water 3 cup, onion 2 (أرباع), bay-leaf 3, foil]
  timer: 200
  skill: [braise]
  cue: ينفصل عن العظم وينضج الأرز.
- do: نكشفها ونحمّرها على 220 درجة 20 دقيقة.
  timer: 20
  skill: [roast]
  cue: يصير وجهها بنيًا.
- do: نريحها 15 دقيقة قبل نزع الخيط.
  wait: 15
