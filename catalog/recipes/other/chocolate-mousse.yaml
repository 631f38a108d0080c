title: موس الشوكولاتة
aliases: [موس شوكولاتة, موس شوكولا, موس الشيكولاتة, Chocolate Mousse]
about: موس خفيف من الشوكولاتة والكريمة، يُقدَّم في كاسات صغيرة لأنه دسم.
course: sweet
labels: [guests]
serves: 6
minutes: {prep: 15, cook: 3, wait: 195}
equipment: [مضرب كهربائي]
picture: pudding brown
steps:
- do: نسخّن الكريمة على نار هادئة 3 دقائق، ونصبّها على الشوكولاتة ونحرّك حتى تذوب.
  add: [whipping-cream 140 ml or coconut-cream, dark-chocolate 170 g (مفرومة)]
  timer: 3
  skill: [melt]
  cue: نرفع القدر حين يتصاعد بخارها وقبل أن تغلي.
- do: نترك المزيج 15 دقيقة حتى يفتر ويبقى سائلًا.
  wait: 15
- do: نخفق الكريمة الباردة مع السكر البودرة إلى قمم لينة، ونطويها في المزيج على دفعتين.
  add: [whipping-cream 280 ml or coconut-cream (كثيفة وباردة جدًا), powdered-sugar 2 tbsp]
  skill: [whip-cream, fold]
  cue: تختفي الخطوط البيضاء.
- do: نملأ الكاسات ونضعها في الثلاجة 3 ساعات، ونزيّنها بالفراولة.
  add: [strawberry 100 g optional]
  wait: 180
  skill: [set]
