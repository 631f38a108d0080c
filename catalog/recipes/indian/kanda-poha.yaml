title: بوها
aliases: [كاندا بوها, رقائق الأرز بالبصل, Kanda Poha]
about: رقائق أرز صفراء بالبصل، تُبلّل ولا تُسلق، وهي فطور ماهاراشترا اليومي.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 14, wait: 5}
picture: rice-bowl yellow
steps:
- do: نشطف رقائق الأرز في مصفاة، ونرش عليها الملح والسكر ونتركها 5 دقائق.
  add: [poha 250 g (سميكة), salt 1 tsp, sugar 1 tsp]
  wait: 5
- do: نحمّر الفول السوداني وبذور الخردل في الزيت 3 دقائق.
  add: [peanut 40 g optional, mustard-seed 1 tsp, vegetable-oil 3 tbsp]
  timer: 3
  skill: [tasha]
  cue: تفرقع البذور.
- do: نضيف البصل والفلفل الأخضر وورق الكاري والكركم ونشوّح 5 دقائق.
  add: [onion 2 (مفروم), green-chili 2, curry-leaf 10, turmeric 0.5 tsp]
  timer: 5
  skill: [saute]
  cue: يلين البصل.
- do: نقلّب الرقائق معها ونغطي على أهدأ نار 4 دقائق، ثم نضيف عصير الليمون والكزبرة الخضراء.
  add: [lemon-juice 1.5 tbsp, cilantro 15 g]
  timer: 4
  cue: تسخن وتبقى متفرقة.
