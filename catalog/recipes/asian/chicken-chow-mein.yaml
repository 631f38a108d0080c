title: نودلز صيني بالدجاج
aliases: [تشاو مين, شاومين, نودلز بالخضار والدجاج, Chicken Chow Mein]
about: معنى تشاو مين النودلز المقلية، وتُقلّب على نار قوية حتى تتحمر أطرافها.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 20, cook: 14}
picture: noodles brown
steps:
- do: نقلّب الدجاج مع صلصة الصويا والنشا.
  add: [chicken-breast 350 g (شرائح رفيعة), soy-sauce 1 tbsp or coconut-aminos, cornstarch 2 tsp]
- do: نسلق النودلز 3 دقائق ونشطفها ونصفيها جيدًا.
  add: [egg-noodle 300 g or rice-noodle]
  timer: 3
  skill: [boil-pasta]
  cue: تلين وفيها صلابة خفيفة.
- do: نقلّب الدجاج في الزيت على نار قوية 5 دقائق.
  add: [vegetable-oil 3 tbsp]
  timer: 5
  skill: [stir-fry]
  cue: لا أثر للون الوردي.
- do: نضيف الثوم والملفوف والجزر ونقلّب دقيقتين.
  add: [garlic 3 (مفروم), cabbage 200 g (شرائح), carrot 1 (عيدان)]
  timer: 2
  cue: تذبل الخضار وتبقى مقرمشة.
- do: نضيف النودلز وصلصة الصويا وصلصة المحار والسكر والبصل الأخضر ونقلّب 3 دقائق.
  add: [soy-sauce 2 tbsp or coconut-aminos, oyster-sauce 2 tbsp optional, sugar 1 tsp, green-onion 3]
  timer: 3
  cue: تتلون النودلز ولا يبقى سائل.
