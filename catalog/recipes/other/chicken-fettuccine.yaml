title: فوتشيني بالدجاج
aliases: [فيتوتشيني بالدجاج والمشروم, فوتشيني بالفراخ, باستا الفريدو بالدجاج, مكرونة بالدجاج والكريمة, Chicken Fettuccine Alfredo]
about: شرائط معكرونة بالدجاج والفطر في صلصة الكريمة، كما تقدمها المطاعم.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 30}
picture: long-pasta cream
steps:
- do: نسلق الفيتوتشيني في ماء مغلي مملح 9 دقائق، ونحتفظ ببعض ماء السلق قبل تصفيتها.
  add: [fettuccine 350 g or gluten-free-pasta, water, salt]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وفي قلبها تماسك.
- do: نتبّل الدجاج بالملح والفلفل الأسود، ونحمّره في الزيت في مقلاة واسعة على نار فوق المتوسطة 7 دقائق ثم نرفعه.
  add: [chicken-breast 450 g (شرائح), salt 0.75 tsp, black-pepper 0.5 tsp, olive-oil 1 tbsp]
  timer: 7
  skill: [brown]
  cue: يتحمر ويبلغ 74 درجة.
- do: نذيب الزبدة في المقلاة ونقلّب الفطر 5 دقائق، ونضيف الثوم في آخرها.
  add: [butter 30 g or olive-oil 2 tbsp, mushroom 200 g (شرائح), garlic 3 (مفروم)]
  timer: 5
  skill: [saute]
  cue: يجف ماء الفطر.
- do: نصب الكريمة ونضيف الأوريغانو، ونتركها على نار هادئة 3 دقائق.
  add: [cooking-cream 400 ml or oat-cream or soy-cream, oregano 0.5 tsp]
  timer: 3
  skill: [simmer]
  cue: تغطي الصلصة ظهر الملعقة.
- do: نعيد الدجاج مع الفيتوتشيني ونضيف البارميزان، ونقلّب بعيدًا عن النار ونخفف الصلصة بماء السلق.
  add: [parmesan 50 g optional (مبشور)]
