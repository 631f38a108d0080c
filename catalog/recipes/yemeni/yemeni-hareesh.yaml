title: هريش يمني
aliases: [هريش, هريش بالسمن والعسل, Yemeni Hareesh]
about: عصيد خشن من البر المجروش يُؤكل بالسمن والعسل، وتشتهر به ذمار ورداع.
course: main
serves: 4
minutes: {prep: 15, cook: 60, wait: 60}
picture: porridge golden dome
steps:
- do: نغسل الجريش وننقعه ساعة ثم نصفيه.
  add: [cracked-wheat 350 g]
  wait: 60
  skill: [soak]
- do: نطهوه في الماء والملح مغطى على نار هادئة 45 دقيقة مع التحريك أحيانًا.
  add: [water 1.5 l, salt 1.25 tsp]
  timer: 45
  skill: [simmer]
  cue: تلين الحبات.
- do: ننثر الدقيق ونعصده بقوة على النار 15 دقيقة.
  add: [whole-wheat-flour 80 g]
  timer: 15
  skill: [beat-porridge]
  cue: يتماسك كتلة واحدة.
- do: نكوّمه في طبق ونحفر وسطه للسمن والعسل.
  add: [ghee 5 tbsp or olive-oil, honey 4 tbsp]
