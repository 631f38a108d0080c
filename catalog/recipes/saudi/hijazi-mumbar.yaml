title: ممبار حجازي
aliases: [مقانق حجازية, سجق حجازي بالأرز, Hijazi Mumbar]
about: مصران الأضحية محشوًا بالأرز واللحم والهيل، يُسلق بالمستكة ثم يُحمَّر.
course: main
serves: 6
minutes: {prep: 60, cook: 75}
equipment: [قمع حشو]
picture: rolls brown finger
steps:
- do: نقلب الأمعاء ونفركها بالخل ونشطفها مرارًا.
  add: [casing 500 g, vinegar 0.5 cup]
- do: نخلط الأرز المغسول باللحم والبصل والثوم والبهارات والملح.
  add: [short-grain-rice 300 g, minced-lamb 350 g, onion 1 (مبشور), garlic 4, ground-cardamom 1 tsp, cinnamon 1 tsp, black-pepper 1 tsp, salt 2 tsp]
- do: نحشو الأمعاء إلى ثلثيها ونربطها بالخيط قطعًا.
  add: [twine]
  skill: [stuff-casing]
- do: نسلقها في الماء مع المستكة والملح في قدر نصف مغطاة على نار هادئة 60 دقيقة، ونثقبها حين تنتفخ.
  add: [water 2.5 l, mastic 3, salt 2 tsp]
  timer: 60
  skill: [simmer]
  cue: ينضج الأرز ولا أثر للون الوردي.
- do: نجففها ونحمّرها في السمن 8 دقائق.
  add: [ghee 3 tbsp or vegetable-oil]
  timer: 8
  skill: [pan-fry]
  cue: تتحمر من كل جانب.
