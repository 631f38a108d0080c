title: نيوكي البطاطس
aliases: [نوكي, جنوكي بالزبدة والمريمية, Potato Gnocchi]
about: طبق يوم الخميس في روما، وخفته من قلة الدقيق وقلة العجن.
course: main
serves: 4
minutes: {prep: 50, cook: 50}
picture: dumplings cream oval
steps:
- do: نسلق البطاطس بقشرها 35 دقيقة.
  add: [potato 1 kg (نشوية), water]
  timer: 35
  skill: [boil]
  cue: تدخلها السكين بسهولة.
- do: نقشرها ونهرسها ساخنة وننشرها حتى يخرج بخارها، ثم نجمعها مع الدقيق والبيض والملح دون عجن طويل.
  add: [flour 270 g, egg 1 optional, salt 1 tsp]
  skill: [mash]
- do: نفتل العجين حبالًا بسمك 2 سم على سطح مرشوش بالسميد، ونقطعها وندحرج كل قطعة على ظهر شوكة.
  add: [fine-semolina 40 g]
  skill: [shape-dough]
- do: نسلقها على دفعات في ماء مغلي مملح دقيقتين.
  timer: 2
  skill: [boil]
  cue: تطفو على السطح.
- do: نذيب الزبدة مع المريمية 3 دقائق، ونقلّب فيها النيوكي ونرش البارميزان.
  add: [butter 70 g or olive-oil, fresh-sage 8, parmesan 50 g optional]
  timer: 3
  skill: [melt]
  cue: تقرمش الأوراق.
