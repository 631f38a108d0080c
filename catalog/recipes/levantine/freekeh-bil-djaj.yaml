title: فريكة بالدجاج
aliases: [فريكة, فريكة شامية, Chicken Freekeh]
about: قمح يُحصد أخضر ويُشوى في الحقل، فيحمل طعم الدخان إلى مرق الدجاج.
course: main
labels: [classic, guests]
serves: 5
minutes: {prep: 20, cook: 100}
picture: rice-platter green
steps:
- do: نسلق الدجاج في الماء مع الهيل والقرفة والغار والملح وننزع الرغوة، ثم نغطيه على نار هادئة 45 دقيقة.
  add: [chicken-pieces 1.3 kg, water 1.5 l, cardamom 5, cinnamon-stick 1, bay-leaf 2, salt 1.5 tsp]
  timer: 45
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: ننقّي الفريكة ونغسلها، ونقلّبها مع البصل في السمن 6 دقائق.
  add: [freekeh 450 g, onion 1 (مفروم), ghee 3 tbsp or olive-oil]
  timer: 6
  skill: [saute]
  cue: تفوح رائحتها.
- do: نضيف البهارات والملح وضعف حجمها من ماء السلق، ونطهوها مغطاة على نار هادئة 35 دقيقة.
  add: [seven-spice 1.5 tsp, salt 0.5 tsp]
  timer: 35
  skill: [simmer]
  cue: تطرى الحبة ويجف السائل.
- do: نسكبها ونضع فوقها الدجاج واللوز.
  add: [almond 60 g optional (محمص)]
