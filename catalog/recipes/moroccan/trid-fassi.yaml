title: التريد الفاسي
aliases: [ثريد مغربي, تريد بالدجاج, Moroccan Trid]
about: أوراق عجين تُمطّ بالزيت حتى تشفّ وتُخبز واحدة واحدة، ثم تُسقى بمرق الدجاج والزعفران.
course: main
serves: 6
minutes: {prep: 60, cook: 110, wait: 40}
equipment: [مقلاة واسعة]
picture: fatteh golden
steps:
- do: نعجن الدقيق والسميد والملح والماء حتى نحصل على عجين طري مطاطي.
  group: للأوراق
  add: [flour 350 g, fine-semolina 150 g, salt 1 tsp, water 320 ml]
  skill: [knead]
- do: نقسمه كرات بحجم الجوزة وندهنها بالزيت، ونريحها مغطاة 40 دقيقة.
  add: [vegetable-oil 100 ml]
  wait: 40
- do: نطهو الدجاج مع البصل والسمن والبهارات والملح والماء في قدر مغطاة على نار هادئة 70 دقيقة.
  group: للمرق
  add: [chicken-pieces 1.5 kg, onion 4 (شرائح), smen 1 tbsp or olive-oil, ground-ginger 2 tsp, saffron pinch, cinnamon-stick 1, black-pepper 1 tsp, salt 2 tsp, water 900 ml]
  timer: 70
  skill: [stew]
  cue: ينفصل الدجاج عن العظم.
- do: نمطّ كل كرة على سطح مدهون بالزيت حتى نرى السطح من خلالها.
  skill: [stretch-dough]
- do: نخبز كل ورقة في مقلاة على نار متوسطة دقيقة واحدة مع قلبها، ونكدّس الأوراق تحت منديل.
  timer: 1
  skill: [griddle]
  cue: تجف الورقة وتبقى بيضاء لينة.
- do: نفرش أغلب الأوراق في طبق ونسقيها بالمرق، ونضع الدجاج والبصل ونغطيهما بالباقي.
