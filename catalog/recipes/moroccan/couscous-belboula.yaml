title: كسكس البلبولة
aliases: [كسكس الشعير المغربي, إبرين, Barley Couscous Belboula]
about: كسكس البوادي من دشيشة الشعير، يشرب ماء أكثر من كسكس القمح ويحتاج تفويرًا أطول.
course: main
serves: 6
minutes: {prep: 45, cook: 135, wait: 15}
equipment: [كسكاس]
picture: couscous brown
steps:
- do: نطهو اللحم في قدر الكسكاس مع البصل والطماطم وزيت الزيتون والبهارات والملح والماء، مغطى على نار هادئة 60 دقيقة.
  add: [beef-shank 900 g, onion 2 (شرائح), tomato 2 (مبشورة), olive-oil 4 tbsp, ground-ginger 2 tsp, turmeric 1 tsp, black-pepper 1 tsp, salt 1 tbsp, water 2.4 l]
  timer: 60
  skill: [simmer]
  cue: يبدأ اللحم يلين.
- do: نغسل الشعير المجروش ونصفيه، ونتركه 15 دقيقة ثم نفركه بزيت الزيتون.
  add: [barley-grit 650 g (متوسط الحبة), olive-oil 2 tbsp]
  wait: 15
- do: نضيف الجزر واللفت إلى المرق، ونفوّر الشعير فوقه 25 دقيقة.
  add: [carrot 4 (مشقوق طولًا), turnip 4 (أنصاف مقشرة)]
  timer: 25
  skill: [steam-couscous]
  cue: يصعد البخار من كل سطحه.
- do: نفرغه ونرشه بالماء والملح ونفككه، ثم نفوّره 25 دقيقة، ونزيد القدر ماء مغليًا إن نقص مرقها.
  add: [water 400 ml, salt 1.5 tsp]
  timer: 25
  cue: تنتفخ الحبات.
- do: نضيف القرع والفول الأخضر إلى المرق، ونرش الشعير بالماء ونفوّره 25 دقيقة.
  add: [pumpkin 500 g (قطع كبيرة), fresh-fava 250 g, water 300 ml]
  timer: 25
  cue: يطرى الشعير واللحم.
- do: نفركه بالسمن ونسقيه بسخاء، ونرصّ عليه اللحم والخضر.
  add: [smen 1 tbsp or olive-oil]
