title: سابودانا كتشري
aliases: [ساغو بالبطاطس, Sabudana Khichdi]
about: حبيبات تابيوكا بالفول السوداني، تؤكل في أيام الصوم عن الحبوب في غرب الهند.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 16, wait: 360}
picture: rice-bowl white
steps:
- do: نغسل حبيبات التابيوكا حتى يصفو ماؤها، وننقعها في الماء 6 ساعات في الثلاجة.
  add: [tapioca-pearl 250 g (متوسطة), water 210 ml]
  wait: 360
  skill: [soak]
  cue: تنهرس الحبة بين إصبعين.
- do: نخلطها بالفول السوداني والسكر والملح.
  add: [peanut 90 g or sunflower-seed (محمص ومجروش), sugar 1 tsp, salt 1 tsp]
- do: نقلي الكمون والفلفل الأخضر والبطاطس في السمن 10 دقائق.
  add: [cumin-seed 1 tsp, green-chili 2, potato 2 (مكعبات صغيرة), ghee 3 tbsp or vegetable-oil]
  timer: 10
  skill: [pan-fry]
  cue: تنضج البطاطس.
- do: نضيف الحبيبات ونقلّب برفق على نار هادئة 5 دقائق، ثم نضيف عصير الليمون.
  add: [lemon-juice 1 tbsp]
  timer: 5
  cue: تصير شفافة قبل أن تتلاصق.
