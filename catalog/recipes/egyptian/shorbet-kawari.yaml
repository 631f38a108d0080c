title: شوربة كوارع
aliases: [مرقة كوارع مصرية, Egyptian Trotter Soup]
about: مرق هلامي يُشرب في الشتاء بالليمون والثوم، ويتجمد إذا برد.
course: soup
serves: 6
minutes: {prep: 20, cook: 225}
picture: soup cream
steps:
- do: ندعك الكوارع بالخل ونغليها في ماء يغمرها 10 دقائق، ثم نرميه ونشطفها.
  add: [trotters 1.5 kg (منظفة ومقطعة), vinegar 3 tbsp]
  timer: 10
  skill: [blanch]
  cue: تطفو رغوة رمادية.
- do: نضيف الماء والبصل والكرفس والهيل والمستكة وورق الغار، ونتركها مغطاة على نار هادئة 210 دقائق.
  add: [water 3 l, onion 2 (أنصاف), celery 1, cardamom 6, mastic 2, bay-leaf 2]
  timer: 210
  skill: [simmer, skim]
  cue: لحمها ينفصل عن العظم.
- do: نصفي المرق ونعيد إليه الكوارع مع الثوم والملح والفلفل الأسود، ونغليه 5 دقائق ثم نضيف عصير الليمون.
  add: [garlic 5 (مهروس), salt 2.5 tsp, black-pepper 0.5 tsp, lemon-juice 4 tbsp]
  timer: 5
  cue: تهدأ حدة الثوم.
