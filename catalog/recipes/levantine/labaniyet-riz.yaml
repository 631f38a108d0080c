title: لبنية الأرز
aliases: [شوربة اللبن بالأرز, لبنية, Labaniyeh]
about: حساء لبن وأرز بالنعناع اليابس، يُبرَّد في الصيف ويُشرب ساخنًا في الشتاء.
course: soup
serves: 4
minutes: {prep: 10, cook: 42}
picture: soup white
steps:
- do: نسلق الأرز في الماء على نار هادئة 18 دقيقة.
  add: [short-grain-rice 100 g, water 3 cup]
  timer: 18
  skill: [boil]
  cue: يطرى تمامًا.
- do: نخفق الزبادي بالنشا والملح ونضيفه، ونحرّك على نار متوسطة 12 دقيقة.
  add: [yogurt 1 kg, cornstarch 1 tbsp, salt 1.25 tsp]
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي وهو أملس.
- do: نتركه على نار هادئة دون غطاء 8 دقائق.
  timer: 8
  skill: [simmer]
  cue: يثخن قليلًا.
- do: نقلّب الثوم والنعناع المجفف في الزبدة دقيقة ونسكبهما فيه.
  add: [garlic 3 (مهروس), dried-mint 1 tbsp, butter 20 g or olive-oil]
  timer: 1
  skill: [tasha]
  cue: تفوح الرائحة.
