title: كرات اللحم الإيطالية بالصلصة
aliases: [بولبيتي, ميت بولز, Polpette al Sugo]
about: تؤكل في إيطاليا طبقًا مستقلًا، وطراوتها من الخبز المنقوع.
course: main
labels: [kids]
serves: 4
minutes: {prep: 20, cook: 35}
picture: meatballs red ball
steps:
- do: نبلل الخبز بالحليب ونفتته، ونخلطه باللحم والبيض والبارميزان والبقدونس والملح، ثم نكوّره.
  add: [country-bread 80 g or gluten-free-bread, milk 100 ml or water, minced-beef 500 g, egg 1 optional, parmesan 40 g optional, parsley 2 tbsp, salt 0.75 tsp]
  skill: [shape-balls]
- do: نحمّر الكرات في زيت الزيتون على نار متوسطة 7 دقائق.
  add: [olive-oil 3 tbsp]
  timer: 7
  skill: [brown]
  cue: تتحمر من كل جانب.
- do: نضيف الثوم والطماطم المصفاة والريحان والملح، ونطهو مغطى على نار هادئة 25 دقيقة.
  add: [garlic 2 (مفروم), passata 700 g, basil 10 g, salt 0.5 tsp]
  timer: 25
  skill: [simmer]
  cue: تثخن الصلصة ولا أثر للون الوردي.
