title: جمبري مقلي
aliases: [روبيان مقلي, ربيان مقلي, قريدس مقلي, جمبري بانيه, جمبري كرسبي, قمرون مقلي, Fried Shrimp]
about: روبيان متبّل بالثوم والكمون في غلاف مقرمش، كما تقليه محلات السمك.
course: main
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 15, wait: 10}
picture: fritters golden crescent
steps:
- do: نجفف الروبيان ونتبّله بالثوم والكمون وعصير الليمون والملح، ونتركه في الثلاجة 10 دقائق.
  add: [shrimp 600 g (مقشر بذيله ومنظف), garlic 3 (مهروس), cumin 1 tsp, lemon-juice 1 tbsp, salt 0.75 tsp]
  wait: 10
  skill: [marinate]
- do: نخلط الدقيق بالبابريكا، ونمرر كل حبة فيه، ثم في البيض بعد خفقه، ثم في البقسماط.
  add: [flour 70 g or rice-flour, paprika 1 tsp, egg 2 or aquafaba 100 ml, breadcrumb 140 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليه على دفعات في زيت غزير على 180 درجة 3 دقائق للدفعة.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: يصير الغلاف ذهبيًا واللحم أبيض معتمًا.
- do: نصفيه على شبك ونقدمه ساخنًا مع الليمون.
  add: [lemon 1 optional]
