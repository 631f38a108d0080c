title: مخ بانيه
aliases: [مخ مقلي, Egyptian Fried Brain]
about: شريك الكبدة في محلات القاهرة، يُسلق ليتماسك ثم يُقلى بقشرة رقيقة.
course: main
serves: 3
minutes: {prep: 20, cook: 20, wait: 30}
picture: cutlet golden oval
steps:
- do: ننزع غشاء المخ تحت ماء بارد، ونسلقه في ماء هادئ مع الخل وورق الغار والملح 12 دقيقة.
  add: [brain 500 g, vinegar 2 tbsp, bay-leaf 2, salt 1 tsp]
  timer: 12
  skill: [poach]
  cue: يتماسك ويبيضّ حتى وسطه.
- do: نبرّده في الثلاجة 30 دقيقة، ثم نقطّعه شرائح ونتبّله بالثوم والكمون وعصير الليمون.
  add: [garlic 3 (مهروس), cumin 1 tsp, lemon-juice 1 tbsp]
  wait: 30
- do: نغمسه في البيض المخفوق ثم البقسماط.
  add: [egg 2, breadcrumb 120 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليه في الزيت دقيقتين لكل وجه.
  add: [vegetable-oil]
  timer: 2
  skill: [pan-fry]
  cue: يصير ذهبيًا.
