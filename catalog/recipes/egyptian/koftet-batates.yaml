title: كفتة بطاطس مصرية
aliases: [كفتة كدابة, أصابع بطاطس بالبقسماط, Egyptian Potato Kofta]
about: تسمى الكفتة الكدابة لأنها بشكل الكفتة ولا لحم فيها.
course: side
labels: [kids]
serves: 4
minutes: {prep: 25, cook: 40, wait: 30}
picture: fritters golden finger
steps:
- do: نسلق البطاطس بقشرها 30 دقيقة.
  add: [potato 800 g]
  timer: 30
  skill: [boil]
  cue: تلين حتى قلبها.
- do: نقشّرها ونهرسها مع النشا والبقدونس والثوم والكمون والملح، ونبرّدها 30 دقيقة.
  add: [cornstarch 3 tbsp, parsley 0.5 (مفروم), garlic 2 (مهروس), cumin 1 tsp, salt 1 tsp]
  wait: 30
  skill: [mash]
- do: نشكّلها أصابع ونغمسها في البيض المخفوق ثم البقسماط.
  add: [egg 1, breadcrumb 120 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليها في زيت غزير على 185 درجة 3 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية.
