title: دجاج كوري مقلي
aliases: [دجاج كوري حار, يانغنيوم تشيكن, Korean Fried Chicken]
about: يُقلى مرتين فتصمد قشرته الرقيقة تحت الصلصة اللزجة.
course: main
serves: 4
minutes: {prep: 20, cook: 30}
picture: fritters red
steps:
- do: نتبل أجنحة الدجاج بالملح والزنجبيل، ونضغطها في النشا حتى تتغلف.
  add: [chicken-wing 1 kg, salt 1 tsp, ginger 10 g (مبشور), potato-starch 120 g or cornstarch]
- do: نقليها في الزيت على 165 درجة 9 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 9
  skill: [deep-fry]
  cue: تبلغ 74 درجة عند العظم.
- do: نقليها ثانية على 185 درجة 3 دقائق.
  timer: 3
  cue: تصير القشرة صلبة ذهبية.
- do: نغلي معجون الفلفل الكوري والكاتشب والعسل وصلصة الصويا والثوم والخل 3 دقائق، ونقلّب فيها الدجاج ونرش السمسم.
  group: للصلصة
  add: [gochujang 2 tbsp or hot-sauce, ketchup 3 tbsp, honey 4 tbsp, soy-sauce 1 tbsp or coconut-aminos, garlic 4 (مهروس), rice-vinegar 1 tbsp, sesame 2 tsp optional]
  timer: 3
  cue: تلمع الصلصة وتلتصق.
