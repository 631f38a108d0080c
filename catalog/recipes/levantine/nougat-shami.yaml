title: نوغا شامية بالفستق
aliases: [نوغا, نوكا, Syrian Nougat]
about: من ضيافة العيد في سوق البزورية، بيضاء لينة محشوة بالفستق.
course: sweet
serves: 14
minutes: {prep: 35, cook: 18, wait: 480}
equipment: [ميزان حرارة, خفاقة]
picture: sweet-bites white square
steps:
- do: نغلي السكر والجلوكوز والعسل والماء نحو 18 دقيقة.
  add: [sugar 400 g, glucose-syrup 150 g, honey 100 g, water 110 ml]
  timer: 18
  skill: [sugar-stages]
  cue: يبلغ 145 درجة.
- do: نخفق بياض البيض حتى يتماسك، ثم نصبّ القطر خيطًا رفيعًا ونتابع الخفق حتى يثقل الخليط.
  add: [egg-white 2]
  skill: [cooked-meringue]
  cue: يصير أبيض لامعًا يثبت على المضرب.
- do: نقلّب فيه الفستق وماء الزهر بسرعة.
  add: [pistachio 250 g or pumpkin-seed (محمص), orange-blossom-water 2 tsp]
  skill: [fold]
- do: نكبسه في قالب مبطن بورق الزبدة ومرشوش بالنشا، ونتركه 8 ساعات ثم نقطّعه.
  add: [baking-paper 2, cornstarch 3 tbsp]
  wait: 480
  skill: [set]
