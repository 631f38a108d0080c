title: نوجا المولد
aliases: [نوجة بالسوداني, Egyptian Mawlid Nougat]
about: حلوى بيضاء لدنة بالفول السوداني، تُلف قطعها في ورق شفاف.
course: sweet
serves: 12
minutes: {prep: 30, cook: 15, wait: 360}
equipment: [خفاقة كهربائية, ميزان حرارة للسكر]
picture: sweet-bites white finger
steps:
- do: نغلي السكر والجلوكوز والماء نحو 15 دقيقة.
  add: [sugar 350 g, glucose-syrup 200 g, water 90 ml]
  timer: 15
  skill: [sugar-stages]
  cue: يبلغ 140 درجة.
- do: حين يقترب القطر من درجته نخفق بياض البيض مع الملح حتى يقف.
  add: [egg-white 2, salt pinch]
  skill: [whip-whites]
- do: نصب القطر خيطًا على جدار الوعاء والخفاقة تعمل، ونواصل الخفق.
  skill: [cooked-meringue]
  cue: يثقل الخليط ويفقد بعض لمعانه.
- do: نقلّب فيه الفانيليا والفول السوداني، ونكبسه في قالب مبطن بورق الزبدة ومرشوش بالنشا.
  add: [vanilla 1 tsp, peanut 200 g or almond or sunflower-seed (محمص), baking-paper 2, cornstarch 3 tbsp]
- do: نتركه 6 ساعات في مكان جاف ثم نقطّعه أصابع.
  wait: 360
