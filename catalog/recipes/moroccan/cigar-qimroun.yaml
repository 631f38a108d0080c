title: سيكار القمرون بالشعرية
aliases: [سيكار فواكه البحر, Moroccan Shrimp Cigars]
about: لفائف رفيعة حارة من الروبيان وشعيرية الأرز، من مملحات رمضان.
course: side
labels: [ramadan]
serves: 6
minutes: {prep: 40, cook: 18, wait: 8}
picture: rolls golden finger
steps:
- do: ننقع شعيرية الأرز في ماء ساخن 8 دقائق، ثم نصفيها ونقصّها.
  add: [rice-vermicelli 70 g, water]
  wait: 8
- do: نشوّح الروبيان والثوم في زيت الزيتون مع البهارات والملح والهريسة والشعيرية 6 دقائق، ثم نضيف الكزبرة الخضراء وندعها تبرد.
  add: [shrimp 350 g (مقشر ومقطع), garlic 3, olive-oil 2 tbsp, paprika 1 tsp, cumin 1 tsp, salt 0.75 tsp, harissa 1 tsp, cilantro 0.5]
  timer: 6
  skill: [saute]
  cue: يتورد الروبيان وتجف الحشوة.
- do: نشطر ورق البريك ونلفه على الحشوة أصابع مطوية الجانبين، ونلصقه بالدقيق المذاب في الماء.
  add: [brik-pastry 9, flour 1 tbsp, water 2 tbsp]
  skill: [seal-pastry]
- do: نقليها في زيت حرارته 175 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية.
