title: كتشري هندي
aliases: [خيتشدي, كيتشري, Moong Dal Khichdi]
about: أرز وماش مقشور يُطبخان حتى الليونة، وهو طعام الصغار والناقهين في الهند.
course: main
serves: 4
minutes: {prep: 10, cook: 35, wait: 20}
picture: porridge yellow
steps:
- do: نغسل الأرز والماش وننقعهما 20 دقيقة ثم نصفيهما.
  add: [rice 180 g, moong-dal 180 g]
  wait: 20
  skill: [soak]
- do: نغليهما في الماء مع الكركم والزنجبيل والملح، ثم نطهو بغطاء موارب على نار هادئة 30 دقيقة ونحرّك أحيانًا.
  add: [water 1.5 l, turmeric 0.75 tsp, ginger 15 g (مبشور), salt 1.75 tsp]
  timer: 30
  skill: [simmer]
  cue: تُهرس الحبة بسهولة ويصير القوام كالعصيدة.
- do: نقلي الكمون والفلفل المجفف في السمن دقيقة، ونصبه على الوجه.
  add: [cumin-seed 2 tsp, dried-chili 1, ghee 3 tbsp or vegetable-oil]
  timer: 1
  skill: [tasha]
  cue: يطقطق الكمون.
