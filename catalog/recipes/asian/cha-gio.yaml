title: لفائف فيتنامية مقلية
aliases: [نيم, تشا جيو, Cha Gio]
about: تُلف بورق الأرز فتخرج من الزيت بقشرة ذات فقاعات.
course: side
serves: 5
minutes: {prep: 40, cook: 20, wait: 20}
picture: rolls golden finger
steps:
- do: ننقع الشعيرية الزجاجية وفطر أذن الخشب 20 دقيقة ونفرمهما.
  add: [glass-noodle 40 g, wood-ear 10 g]
  wait: 20
- do: نخلطهما بالدجاج المفروم والجزر والشالوت والبيض وصلصة السمك والفلفل الأسود.
  add: [minced-chicken 350 g, carrot 1 (مبشور), shallot 2, egg 1 optional, fish-sauce 1 tbsp or salt 0.75 tsp, black-pepper 0.5 tsp]
- do: نمسح ورق الأرز بالماء ونلف فيه الحشوة أصابع محكمة، ونتركها حتى يجف سطحها.
  add: [rice-paper 18]
  skill: [roll-leaves]
- do: نقليها متباعدة في الزيت على 165 درجة 9 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 9
  skill: [deep-fry]
  cue: مقرمشة والحشو ناضج من الداخل.
