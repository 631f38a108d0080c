title: باستا بالفرن مع الموزاريلا
aliases: [باستا ألفورنو, صينية مكرونة إيطالية, Pasta al Forno]
about: صينية غداء الأحد في الجنوب الإيطالي، تُخبز بصلصة اللحم دون بشاميل.
course: main
serves: 6
minutes: {prep: 20, cook: 70}
equipment: [فرن]
picture: tray-bake red
steps:
- do: نحمّر البصل واللحم في زيت الزيتون على نار عالية 10 دقائق.
  add: [onion 1 (مفروم), minced-beef 400 g, olive-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم المصفاة والريحان والملح والفلفل، ونطهو على نار هادئة 25 دقيقة والقدر نصف مغطى.
  add: [passata 900 g, basil 10 g, salt 1.5 tsp, black-pepper 0.5 tsp]
  timer: 25
  skill: [simmer]
  cue: تثخن الصلصة قليلًا.
- do: نسلق المعكرونة في ماء مغلي مملح 7 دقائق ونخلطها بالصلصة ومغرفتين من ماء السلق.
  add: [rigatoni 500 g or gluten-free-pasta, water, salt]
  timer: 7
  skill: [boil-pasta]
  cue: تبلغ نصف النضج.
- do: نرتبها في صينية طبقتين، وفوق كل طبقة موزاريلا وبارميزان، وبينهما البيض المسلوق.
  add: [mozzarella 300 g or vegan-cheese, parmesan 60 g optional, boiled-egg 2 optional (شرائح)]
  skill: [layer]
- do: نخبزها في فرن ساخن على 200 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: يتحمر الوجه وتقرمش الأطراف.
