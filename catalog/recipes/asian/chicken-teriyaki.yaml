title: دجاج ترياكي
aliases: [تيرياكي الدجاج, فراخ ترياكي, Chicken Teriyaki]
about: الاسم يعني الشواء اللامع، ولمعته من اختزال الصويا والسكر في المقلاة.
course: main
serves: 4
minutes: {prep: 10, cook: 16}
picture: grill brown
steps:
- do: نخلط صلصة الصويا والسكر والعسل والماء والزنجبيل.
  add: [soy-sauce 4 tbsp or coconut-aminos, sugar 1 tbsp, honey 1 tbsp, water 4 tbsp, ginger 10 g (مبشور)]
- do: نجفف الدجاج ونقليه في الزيت على نار متوسطة 6 دقائق لكل وجه، بدءًا بالجلد.
  add: [chicken-thigh 700 g (بالجلد بلا عظم), vegetable-oil 2 tsp]
  timer: 6
  skill: [pan-fry]
  cue: الجلد ذهبي والقلب على 74 درجة.
- do: نتخلص من الدهن ونصب الصلصة، ونسقي بها القطع 3 دقائق.
  timer: 3
  skill: [reduce]
  cue: تصير الصلصة كالقطر.
- do: نقطعه شرائح ونقدمه مع الأرز المطبوخ.
  add: [cooked-rice 600 g optional]
