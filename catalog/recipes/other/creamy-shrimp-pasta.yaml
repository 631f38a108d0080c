title: مكرونة بالجمبري والكريمة
aliases: [مكرونة بالجمبري, باستا بالروبيان, سباغيتي بالروبيان والكريمة, مكرونة جمبري وايت صوص, Creamy Shrimp Pasta]
about: روبيان مشوّح بالثوم في صلصة كريمة يخففها الليمون.
course: main
serves: 4
minutes: {prep: 15, cook: 20}
picture: long-pasta cream
steps:
- do: نسلق السباغيتي في ماء مملح 9 دقائق، ونغرف بعض مائها جانبًا ثم نصفيها.
  add: [spaghetti 350 g or gluten-free-pasta, water, salt]
  timer: 9
  skill: [boil-pasta]
  cue: تنضج مع قليل من التماسك.
- do: نرش الروبيان بالبابريكا والملح، ونشوّحه في الزبدة على نار فوق المتوسطة 3 دقائق ثم نرفعه.
  add: [shrimp 450 g (مقشر ومنظف), paprika 1 tsp, salt 0.75 tsp, butter 30 g or olive-oil 2 tbsp]
  timer: 3
  skill: [saute]
  cue: يتقوس ويصير ورديًا معتمًا.
- do: نخفض النار ونقلّب الثوم في المقلاة حتى تفوح رائحته، ثم نصب الكريمة ونتركها 3 دقائق.
  add: [garlic 5 (مفروم), cooking-cream 300 ml or oat-cream or soy-cream]
  timer: 3
  skill: [simmer]
  cue: تثخن قليلًا.
- do: نطفئ النار ونضيف السباغيتي والروبيان وعصير الليمون والبقدونس، ونقلّب مع ما يلزم من ماء السلق.
  add: [lemon-juice 1 tbsp, parsley 0.25 (مفروم)]
