title: دم آلو كشميري
aliases: [بطاطس كشميرية, دوم الو, Kashmiri Dum Aloo]
about: بطاطس صغيرة تُثقب وتُقلى لتشرب صلصة الشمر والفلفل الأحمر حتى قلبها.
course: main
serves: 4
minutes: {prep: 25, cook: 50}
picture: curry red ball
steps:
- do: نسلق البطاطس 12 دقيقة، ثم نقشرها ونجففها ونثقبها بالشوكة من كل جانب.
  add: [baby-potato 750 g]
  timer: 12
  skill: [boil]
  cue: تلين وتبقى متماسكة.
- do: نقليها في زيت غزير على 165 درجة 10 دقائق.
  add: [vegetable-oil (للقلي)]
  timer: 10
  skill: [deep-fry]
  cue: تتكون قشرة ذهبية مجعدة.
- do: نخفق الزبادي بالبهارات المطحونة، ونصبه على زيت الخردل الدافئ مع القرنفل والهيل الأسود ونحرّك 5 دقائق.
  add: [yogurt 250 g or coconut-yogurt, kashmiri-chili 1.5 tbsp, fennel-seed 1 tbsp (مطحونة), ground-ginger 1.5 tsp, mustard-oil 3 tbsp, clove 3, black-cardamom 1]
  timer: 5
  skill: [cook-yogurt]
  cue: يغلي ويظهر الزيت.
- do: نضيف البطاطس والماء والملح، ونحكم الغطاء على أهدأ نار 20 دقيقة.
  add: [water 1.25 cup, salt 1.5 tsp]
  timer: 20
  skill: [dum]
  cue: تتشرب البطاطس معظم الصلصة.
