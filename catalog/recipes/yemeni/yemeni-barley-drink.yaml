title: شراب الشعير الصنعاني
aliases: [شعير يمني, شراب شعير, Sanaani Barley Drink]
about: شراب رمضاني خفيف من دقيق الشعير المغلي، يُشرب باردًا.
course: drink
labels: [ramadan]
serves: 6
minutes: {prep: 10, cook: 15, wait: 180}
picture: cold-drink cream
steps:
- do: نخفق دقيق الشعير في الماء البارد.
  add: [barley-flour 70 g, water 1.5 l]
  skill: [whisk]
- do: نغليه مع السكر والهيل 15 دقيقة ونحن نحركه.
  add: [sugar 100 g, cardamom 4]
  timer: 15
  skill: [simmer]
  cue: تزول رائحة الدقيق.
- do: نصفيه ونبرّده 3 ساعات، ونحركه قبل الصب.
  wait: 180
  skill: [drain]
