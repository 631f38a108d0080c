title: لازانيا باللحم والبشاميل
aliases: [لازانيا, لزانيا باللحمة المفرومة, Lasagna Bolognese]
about: طبق إقليم إميليا رومانيا، تتناوب فيه طبقات رقيقة من صلصة اللحم والبشاميل.
course: main
labels: [classic, kids, guests]
serves: 8
minutes: {prep: 40, cook: 120, wait: 15}
equipment: [فرن, صينية مستطيلة]
picture: tray-bake golden square
steps:
- do: نحمّر البصل والجزر والكرفس واللحم في زيت الزيتون على نار عالية 15 دقيقة.
  group: لصلصة اللحم
  add: [onion 1 (مفروم), carrot 1 (مفروم), celery 1 (مفروم), minced-beef 700 g, olive-oil 3 tbsp]
  timer: 15
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم المصفاة والماء والملح والفلفل، ونطهو على نار هادئة 50 دقيقة والقدر نصف مغطى.
  add: [passata 700 g, water 300 ml, salt 1.5 tsp, black-pepper 0.5 tsp]
  timer: 50
  skill: [simmer]
  cue: تثخن الصلصة وتبقى رطبة.
- do: نقلّب الدقيق في الزبدة الذائبة، ونصب الحليب تدريجيًا مع الخفق، ونضيف جوزة الطيب والملح ونطهو على نار متوسطة 10 دقائق.
  group: للبشاميل
  add: [flour 70 g or gluten-free-flour, butter 70 g or olive-oil, milk 1 l or soy-milk, nutmeg 0.25 tsp, salt 0.75 tsp]
  timer: 10
  skill: [roux]
  cue: تغلف الصلصة الملعقة.
- do: ندهن الصينية بقليل من الصلصتين، ثم نكرر طبقات من اللازانيا وصلصة اللحم والبشاميل والبارميزان، ونختم بالموزاريلا.
  group: للطبقات
  add: [lasagna-sheet 350 g (لا تحتاج سلقًا), parmesan 120 g optional, mozzarella 150 g optional]
  skill: [layer]
- do: نخبزها في فرن ساخن على 180 درجة 45 دقيقة، مغطاة في نصفها الأول.
  timer: 45
  skill: [bake]
  cue: يتحمر الوجه وتدخل السكين بلا مقاومة.
- do: نتركها 15 دقيقة لتتماسك ثم نقطعها.
  wait: 15
