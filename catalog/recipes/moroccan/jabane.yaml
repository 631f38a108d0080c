title: جبان كولوبان
aliases: [جابان, النوغا المغربية, Jabane Nougat]
about: نوغا بيضاء بالمستكة واللوز، تُباع في المواسم وعند ضريح مولاي إدريس.
course: sweet
serves: 14
minutes: {prep: 35, cook: 15, wait: 480}
equipment: [خفاقة كهربائية, ميزان حرارة]
picture: sweet-bites white square
steps:
- do: نغلي السكر وشراب الجلوكوز والعسل والماء دون تحريك نحو 15 دقيقة.
  add: [sugar 400 g, glucose-syrup 100 g, honey 100 g, water 100 ml]
  timer: 15
  skill: [sugar-stages]
  cue: يبلغ الشراب 145 درجة.
- do: نخفق بياض البيض في الأثناء حتى يتماسك.
  add: [egg-white 2]
  skill: [whip-whites]
- do: نصب الشراب خيطًا على جدار الوعاء بحذر والخفاقة تدور، ونواصل حتى يثقل الخليط ويلمع.
  skill: [cooked-meringue]
  cue: يحتفظ بشكله على المضرب.
- do: نقلّب فيه المستكة واللوز، ونبسطه بين طبقتين من ورق الزبدة مدهونتين بالزيت.
  add: [mastic pinch (مدقوقة), almond 200 g or pumpkin-seed (محمص), baking-paper 2, vegetable-oil 2 tsp]
- do: نتركه في مكان جاف 8 ساعات ثم نقطعه.
  wait: 480
