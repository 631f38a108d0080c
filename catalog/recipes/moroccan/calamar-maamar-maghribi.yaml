title: الكلمار المعمّر بالشرمولة
aliases: [حبار محشي مغربي, Moroccan Stuffed Squid]
about: حبار يُحشى بأذرعه المفرومة والأرز والزيتون، ويُطهى في الطماطم في مدن الشمال.
course: main
serves: 4
minutes: {prep: 40, cook: 56}
picture: stuffed red oval
steps:
- do: ننظف الحبار ونبقي أكياسه سليمة، ونفرم أذرعه.
  add: [squid 1 kg (متوسط الحجم)]
  skill: [clean-seafood]
- do: نشوّح الأذرع في زيت الزيتون مع الثوم والبهارات والملح 6 دقائق، ثم نخلطها بالأرز المطبوخ والكزبرة الخضراء والزيتون.
  add: [olive-oil 2 tbsp, garlic 3, paprika 2 tsp, cumin 1 tsp, salt 0.5 tsp, cooked-rice 250 g, cilantro 0.5 (مفرومة), green-olive 60 g (مفروم)]
  timer: 6
  skill: [saute]
  cue: يجف ماء الأذرع.
- do: نملأ ثلثي كل كيس ونغلقه بعود أسنان.
  add: [toothpick 8]
  skill: [stuff]
- do: نغلي الطماطم مع زيت الزيتون والملح والماء ونضع فيها الحبار، ونغطيه على نار هادئة 50 دقيقة، ثم ننزع الأعواد.
  add: [tomato 600 g (مبشورة), olive-oil 2 tbsp, salt 0.5 tsp, water 100 ml]
  timer: 50
  skill: [simmer]
  cue: تدخله الشوكة بسهولة.
