title: ياكيسوبا
aliases: [نودلز يابانية مقلية, Yakisoba]
about: نودلز أكشاك المهرجانات، وهي من القمح رغم كلمة سوبا في اسمها.
course: main
serves: 3
minutes: {prep: 15, cook: 12}
picture: noodles brown
steps:
- do: نسلق النودلز دقيقتين ونشطفها.
  add: [ramen-noodle 250 g]
  timer: 2
  cue: تتفكك وتبقى صلبة قليلًا.
- do: نقلّب اللحم والبصل والجزر والملفوف في الزيت على نار قوية 6 دقائق.
  add: [beef-steak 200 g (شرائح رقيقة), onion 1 (شرائح), carrot 1 (عيدان), cabbage 250 g (مربعات), vegetable-oil 2 tbsp]
  timer: 6
  skill: [stir-fry]
  cue: يتحمر اللحم ويذبل الملفوف.
- do: نضيف النودلز وصلصة ورشستر وصلصة المحار والكاتشب والسكر ونقلّب 3 دقائق.
  add: [worcestershire-sauce 3 tbsp, oyster-sauce 1 tbsp or soy-sauce, ketchup 1 tbsp, sugar 1 tsp]
  timer: 3
  cue: تتشرب الصلصة.
- do: نزيّنها بالزنجبيل المخلل.
  add: [pickled-ginger 20 g optional]
