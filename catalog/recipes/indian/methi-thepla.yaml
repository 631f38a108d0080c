title: ثيبلا بالحلبة
aliases: [تيبلا, خبز الحلبة الهندي, Methi Thepla]
about: خبز رقيق متبّل يبقى طريًا، وهو زاد المسافرين من غوجارات.
course: bread
serves: 4
minutes: {prep: 30, cook: 22, wait: 15}
equipment: [صاج, نشابة]
picture: flatbread yellow disc
steps:
- do: نخلط الدقيق ودقيق الحمص والحلبة الخضراء والبهارات والملح.
  add: [whole-wheat-flour 240 g, chickpea-flour 40 g, fresh-fenugreek 70 g (مفرومة), turmeric 0.5 tsp, chili-powder 0.5 tsp, ajwain 0.5 tsp, salt 1 tsp]
- do: نعجنها بالزبادي والزيت والماء ونريحها 15 دقيقة.
  add: [yogurt 80 g or water 60 ml, vegetable-oil 2 tbsp, water 80 ml]
  wait: 15
  skill: [knead]
- do: نقسمها كرات صغيرة ونفردها أقراصًا رقيقة.
  skill: [roll-dough]
- do: نخبزها على صاج ساخن دقيقة لكل وجه مع مسحة من الزيت.
  add: [vegetable-oil 3 tbsp]
  timer: 1
  skill: [griddle]
  cue: تتنقّط بالبني وتبقى لينة.
