title: الشباكية
aliases: [المخرقة, شباكية رمضان, Chebakia]
about: وردة عجين بالسمسم واليانسون تُقلى وتُغمس في العسل، ولا تُذكر الحريرة إلا معها.
course: sweet
labels: [classic, ramadan]
serves: 16
minutes: {prep: 100, cook: 40, wait: 26}
equipment: [قطاعة مسننة]
picture: fried-sweet brown spiral
steps:
- do: نطحن السمسم مع اليانسون والمستكة، ونخلطه بالدقيق والقرفة والزعفران والملح والخميرة.
  add: [sesame 120 g (محمص), anise 1 tbsp, mastic pinch, flour 500 g, cinnamon 1.5 tsp, saffron pinch, salt 0.5 tsp, yeast 1 tsp]
- do: نضيف الزبدة وزيت الزيتون والخل وماء الزهر والماء، ونعجن عجينًا متماسكًا نريحه 20 دقيقة.
  add: [butter 60 g or vegetable-oil (ذائبة), olive-oil 50 ml, vinegar 2 tbsp, orange-blossom-water 60 ml, water 110 ml]
  wait: 20
  skill: [knead]
- do: نفرده بسماكة مليمترين، ونقطعه مستطيلات في كل منها أربعة شقوق.
  skill: [roll-dough]
- do: ندخل الإصبع بين الشرائط بالتناوب، ونقرص الزاويتين ونقلب الوسط إلى الخارج فتتفتح وردة.
  skill: [shape-dough]
- do: نقليها في زيت حرارته 165 درجة 7 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 7
  skill: [deep-fry]
  cue: تصير بنية ذهبية.
- do: نغمرها فورًا في العسل الدافئ 6 دقائق، ثم نصفيها ونرشها بالسمسم.
  add: [honey 800 g, sesame 3 tbsp optional]
  wait: 6
