title: بيبيمباب
aliases: [بيبمباب, أرز كوري بالخضار, Bibimbap]
about: معناه الأرز المخلوط، تُرص خضاره منفصلة ثم يخلطها الآكل بنفسه.
course: main
serves: 4
minutes: {prep: 35, cook: 18}
picture: rice-bowl white
steps:
- do: نسلق براعم الماش والسبانخ كلًا وحده دقيقتين، ونعصرهما ونتبلهما بزيت السمسم والملح.
  add: [bean-sprout 200 g optional, spinach 250 g, sesame-oil 1 tbsp or vegetable-oil, salt 0.5 tsp]
  timer: 2
  skill: [blanch]
  cue: تذبل الخضار.
- do: نشوّح الجزر ثم الكوسا في الزيت دقيقتين لكل منهما.
  add: [carrot 2 (عيدان), zucchini 1 (عيدان), vegetable-oil 2 tbsp]
  timer: 2
  skill: [saute]
  cue: تلين قليلًا.
- do: نحمّر اللحم المفروم مع الثوم وصلصة الصويا والسكر 6 دقائق.
  add: [minced-beef 250 g, garlic 2, soy-sauce 1.5 tbsp or coconut-aminos, sugar 2 tsp]
  timer: 6
  cue: لا أثر للون الوردي.
- do: نقلي البيض عيونًا في الزيت 3 دقائق.
  add: [egg 4 optional, vegetable-oil 1 tbsp]
  timer: 3
  cue: يجمد البياض.
- do: نرص كل صنف فوق الأرز المطبوخ، وفي الوسط البيض ومعجون الفلفل الكوري.
  add: [cooked-rice 750 g (ساخن), gochujang 3 tbsp or hot-sauce]
