title: شوربة سي فود إسكندراني
aliases: [شوربة فواكه البحر بالكريمة, شوربة سي فود بالكريمة, Alexandrian Seafood Soup]
about: شوربة بيضاء تبدأ بها الوجبة في مطاعم السمك على الكورنيش.
course: soup
serves: 5
minutes: {prep: 20, cook: 35}
picture: soup white
steps:
- do: نشوّح البصل والجزر والكرفس في الزبدة 7 دقائق، ونقلّب معها الدقيق في آخرها.
  add: [onion 1 (مفروم), carrot 1 (مبشور), celery 1 (مفروم), butter 40 g or olive-oil 3 tbsp, flour 3 tbsp or rice-flour]
  timer: 7
  skill: [roux]
  cue: تلين الخضار دون أن تتلون.
- do: نصب المرق مع التقليب، ونضيف الكابوريا والحبار والملح والكمون، ونتركها 20 دقيقة.
  add: [fish-stock 1.2 l, crab 2 (منظف ومقسوم), squid 200 g (حلقات), salt 1.5 tsp, cumin 0.5 tsp]
  timer: 20
  skill: [simmer]
  cue: يحمرّ الصدف ويلين الحبار.
- do: نضيف السمك والجمبري والكريمة، ونتركها على نار هادئة 6 دقائق.
  add: [white-fish-fillet 250 g (مكعبات), shrimp 250 g (مقشر), cooking-cream 200 ml or coconut-cream]
  timer: 6
  cue: يبيضّ السمك ويتقوس الجمبري.
- do: ننثر الشبت ونقدّمها مع الليمون.
  add: [dill 2 tbsp, lemon 1 optional]
