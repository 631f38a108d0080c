title: أودون ياباني بالمرق
aliases: [كاكي أودون, نودلز أودون منزلية, Kake Udon]
about: نودلز غليظة من عجين قاس يُعجن في كاغاوا بالأقدام داخل كيس.
course: main
serves: 4
minutes: {prep: 45, cook: 16, wait: 120}
picture: noodle-soup golden
steps:
- do: نذيب الملح في الماء ونجمع به الدقيق، ونضغط العجين ونطويه مرارًا حتى ينعم، ونغطيه ساعتين.
  add: [salt 2 tsp, water 190 ml, flour 400 g]
  wait: 120
  skill: [knead]
- do: نفرده بسمك 3 مم ونعفّره بالنشا، ونطويه ونقطعه شرائط عرضها 4 مم.
  add: [cornstarch 3 tbsp]
  skill: [fresh-pasta]
- do: نسلقها في ماء وفير 12 دقيقة، ثم نفركها تحت ماء بارد.
  timer: 12
  skill: [boil-pasta]
  cue: مطاطية بلا قلب طحيني.
- do: نغلي الداشي وصلصة الصويا والسكر، ونسخّن فيه النودلز دقيقة ونقدمها بالبصل الأخضر.
  add: [dashi 1.2 l or vegetable-stock, soy-sauce 3 tbsp or coconut-aminos, sugar 2 tsp, green-onion 2]
  timer: 1
  cue: تسخن النودلز.
