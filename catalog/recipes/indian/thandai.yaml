title: تانداي
aliases: [ثانداي, حليب اللوز والشمر الهندي, Thandai]
about: حليب بارد باللوز والشمر والورد، تشتهر به مدينة فاراناسي.
course: drink
serves: 4
minutes: {prep: 15, wait: 360}
equipment: [خلاط]
picture: cold-drink cream
steps:
- do: ننقع اللوز وبذور البطيخ والشمر والفلفل الأسود والهيل والورد المجفف في الماء 4 ساعات.
  add: [almond 60 g (مقشر), melon-seed 2 tbsp, fennel-seed 1 tbsp, black-peppercorn 0.5 tsp, cardamom 5, dried-rose 1 tbsp, water 0.75 cup]
  wait: 240
  skill: [soak]
- do: نطحنها بمائها مع السكر والزعفران حتى تنعم تمامًا.
  add: [sugar 80 g, saffron pinch]
  skill: [blend]
- do: نخلط المعجون بالحليب ونبرّده ساعتين، ثم نصفيه مع العصر.
  add: [milk 850 ml or almond-milk]
  wait: 120
