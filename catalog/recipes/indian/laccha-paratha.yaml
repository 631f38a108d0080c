title: لاتشا براتا
aliases: [براتا مورقة, لاشا باراثا, Laccha Paratha]
about: خبز قمح كامل تظهر طبقاته حلقات، تصنعها ثنيات كثنيات المروحة.
course: bread
serves: 4
minutes: {prep: 35, cook: 24, wait: 40}
equipment: [صاج, نشابة]
picture: flatbread golden spiral
steps:
- do: نعجن الدقيق والملح والزيت بالماء عجينة لينة، ونغطيها 30 دقيقة.
  add: [whole-wheat-flour 320 g, salt 0.75 tsp, vegetable-oil 1 tbsp, water 210 ml]
  wait: 30
  skill: [knead]
- do: نقسمها كرات ونفرد كلًا منها رقيقة جدًا، وندهنها بالسمن ونرشها بالدقيق.
  add: [ghee 4 tbsp or vegetable-oil, flour 3 tbsp]
  skill: [roll-dough]
- do: نثنيها كالمروحة ونمط الشريط ونلفه حلزونًا، ونريحه 10 دقائق ثم نفرده برفق.
  wait: 10
  skill: [laminate]
- do: نخبزه على نار متوسطة دقيقتين لكل وجه مع السمن، ثم نضغطه بين الكفين بفوطة لتتفتح طبقاته.
  add: [ghee 2 tbsp or vegetable-oil]
  timer: 2
  skill: [griddle]
  cue: يصير ذهبيًا وتظهر حلقاته.
