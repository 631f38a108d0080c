title: جرانولا
aliases: [غرانولا, قرانولا, جرانولا الشوفان بالعسل, Granola]
about: شوفان محمّص بالعسل يؤكل مع الحليب أو الزبادي، وتكفي الصينية أيامًا.
course: breakfast
serves: 10
minutes: {prep: 10, cook: 30, wait: 45}
equipment: [فرن, صينية]
picture: porridge golden
steps:
- do: نخلط الشوفان واللوز وبذور اليقطين والقرفة والملح.
  add: [oat 300 g or gluten-free-oat, almond 80 g or sunflower-seed (مجروش), pumpkin-seed 50 g (مقشرة), cinnamon 1 tsp, salt 0.25 tsp]
- do: نصب العسل والزيت ونقلّب حتى تبتل الرقائق كلها، ونكبسها طبقة رقيقة على ورق الخبز.
  add: [honey 120 g or maple-syrup, vegetable-oil 60 ml, baking-paper]
- do: نخبزها في فرن مسخّن على 150 درجة 30 دقيقة، ونقلّبها مرة في المنتصف.
  timer: 30
  skill: [bake]
  cue: تصير ذهبية فاتحة، وتبقى لينة قليلًا ما دامت ساخنة.
- do: نتركها 45 دقيقة لتقرمش، ثم نكسّرها ونضيف الزبيب. تبقى في علبة محكمة أسبوعين.
  add: [raisin 80 g]
  wait: 45
