title: كيكة إسفنجية
aliases: [كيك اسفنجي, جينواز, كيكة التورتة, Sponge Cake]
about: أساس التورتات، يرفعها الهواء المخفوق في البيض.
course: sweet
labels: [classic]
serves: 8
minutes: {prep: 20, cook: 30, wait: 30}
equipment: [فرن, خفاقة كهربائية, قالب قطره 22 سم]
picture: cake yellow
steps:
- do: نحمّي الفرن على 175 درجة ونبطّن قاع القالب بورق زبدة.
  add: [baking-paper]
- do: نخفق البيض والسكر والفانيليا بأعلى سرعة حتى يتضاعف ثلاث مرات ويسقط شريطًا.
  add: [egg 4 (بحرارة الغرفة), sugar 130 g, vanilla 1 tsp]
- do: ننخل الدقيق والبيكنج باودر على دفعات ونقلّب من أسفل إلى أعلى، ثم نضيف الزيت.
  add: [flour 130 g or gluten-free-flour, baking-powder 1 tsp or gluten-free-baking-powder, vegetable-oil 2 tbsp]
  skill: [fold]
- do: نخبزها 30 دقيقة دون فتح الفرن.
  timer: 30
  cue: يرتد وسطها ويخرج العود نظيفًا.
- do: نبرّدها على شبك 30 دقيقة.
  wait: 30
