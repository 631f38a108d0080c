title: لفائف السردين الصقلية
aliases: [سردين بيكافيكو, Sarde a Beccafico]
about: قلّد بها فقراء باليرمو طيور التين المحشوة على موائد النبلاء.
course: main
serves: 4
minutes: {prep: 50, cook: 22}
equipment: [فرن]
picture: rolls golden
steps:
- do: نزيل حراشف السردين ورؤوسه وأحشاءه، ونفتحه ككتاب ونسحب العظم الأوسط تاركين الذيل.
  add: [sardine 800 g]
  skill: [clean-seafood, debone]
- do: نحمّص البقسماط في زيت الزيتون 4 دقائق، ونخلطه بالزبيب والصنوبر والبقدونس والملح.
  add: [breadcrumb 100 g or gluten-free-breadcrumb, olive-oil 3 tbsp, raisin 40 g, pine-nut 30 g optional, parsley 2 tbsp, salt 0.75 tsp]
  timer: 4
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نحشو كل سمكة ونلفها نحو الذيل، ونرصّها في صينية وبينها ورق الغار.
  add: [bay-leaf 10]
  skill: [stuff]
- do: نسقيها بعصير البرتقال وزيت الزيتون، ونخبزها في فرن مسخّن مسبقًا على 190 درجة 16 دقيقة.
  add: [orange-juice 80 ml, olive-oil 2 tbsp]
  timer: 16
  skill: [bake]
  cue: يصير اللحم معتمًا ويتحمر الوجه.
