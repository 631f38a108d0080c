title: أرز بالليمون الهندي
aliases: [ليمون رايس, شيترانا, Lemon Rice]
about: أرز أصفر حامض من جنوب الهند، تقرمش فيه حبات الحمص المجروش والفول السوداني.
course: side
serves: 4
minutes: {prep: 10, cook: 10}
picture: rice-bowl yellow
steps:
- do: نفرقع بذور الخردل في الزيت، ونحمّر معها الحمص المجروش والفول السوداني على نار متوسطة 3 دقائق.
  add: [mustard-seed 1 tsp, vegetable-oil 3 tbsp, chana-dal 1 tbsp, peanut 40 g optional]
  timer: 3
  skill: [tasha]
  cue: تصير الحبات ذهبية مقرمشة.
- do: نضيف الفلفل الأخضر والزنجبيل وورق الكاري والكركم ونقلّب دقيقة.
  add: [green-chili 2, ginger 10 g (مفروم), curry-leaf 12, turmeric 0.5 tsp]
  timer: 1
  cue: يقرمش الورق.
- do: نضيف الأرز المطبوخ والملح ونقلّب برفق 5 دقائق، ثم نطفئ النار ونخلط عصير الليمون.
  add: [cooked-rice 700 g, salt 1 tsp, lemon-juice 4 tbsp]
  timer: 5
  cue: يسخن الأرز كله ويصفرّ.
