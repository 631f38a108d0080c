title: بان كيك الموز
aliases: [بان كيك بالموز, بانكيك الموز, بان كيك للأطفال, Banana Pancakes]
about: أقراص صغيرة يحلّيها الموز ويجمعها. النار الهادئة تُنضج وسطها قبل أن يسودّ وجهها.
course: sweet
labels: [kids]
serves: 3
minutes: {prep: 10, cook: 15, wait: 5}
picture: pancakes golden disc
steps:
- do: نهرس الموز حتى يسيل، ونخلطه بالماء والزيت وعصير الليمون.
  add: [banana 2 (ناضج جدًا), water 150 ml, vegetable-oil 1 tbsp, lemon-juice 2 tsp]
  skill: [mash]
- do: نضيف الدقيق والبيكربونات والقرفة ونحرّك قليلًا، ونريح الخليط 5 دقائق.
  add: [flour 150 g or buckwheat-flour or gluten-free-flour, baking-soda 0.5 tsp, cinnamon 0.5 tsp]
  wait: 5
  skill: [mix-batter]
- do: نمسح مقلاة غير لاصقة بالزيت، ونصبّ فيها أقراصًا صغيرة على دفعات، ونطهوها على نار متوسطة إلى هادئة دقيقتين لكل وجه.
  add: [vegetable-oil 2 tsp]
  timer: 2
  skill: [pan-fry]
  cue: نقلب القرص حين تتفتح فقاعاته وتجف حافته، ونرفعه حين يرتد وسطه.
- do: نقدّمها دافئة مع دبس التمر.
  add: [date-molasses 2 tbsp optional]
