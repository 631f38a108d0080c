title: بيتزا التونة
aliases: [بيتزا تونة, بيتزا بالطون, بيتزا الطون, Tuna Pizza]
about: بيتزا المخابز المغربية بصلصة مطبوخة وتونة وزيتون، تُقطع مربعات.
course: main
serves: 4
minutes: {prep: 15, cook: 30}
equipment: [فرن, صينية]
picture: pizza red square
steps:
- do: نطبخ الطماطم والثوم في الزيت مع الأوريغانو والملح على نار متوسطة 12 دقيقة، ثم نتركها تفتر.
  add: [tomato 4 (مبشورة), garlic 2 (مهروس), olive-oil 2 tbsp, oregano 1 tsp, salt 0.25 tsp]
  timer: 12
  skill: [reduce]
  cue: تجف الصلصة فلا تسيل.
- do: ندهن الصينية بالزيت ونمد فيها عجينة البيتزا بالأصابع حتى الزوايا.
  add: [olive-oil 1 tsp, pizza-dough 500 g (مختمرة)]
- do: نفرد الصلصة، ونوزع التونة والبصل والفلفل الرومي والزيتون، ثم الموزاريلا.
  add: [canned-tuna 240 g (مصفاة), red-onion 0.5 (حلقات رفيعة), green-bell-pepper 1 (حلقات), black-olive 50 g, mozzarella 180 g or vegan-cheese]
  skill: [layer]
- do: نخبزها في فرن مسخّن على 230 درجة 16 دقيقة ونقطعها مربعات.
  timer: 16
  skill: [bake]
  cue: يصير أسفلها ذهبيًا.
