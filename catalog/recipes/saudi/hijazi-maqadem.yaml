title: شوربة مقادم
aliases: [مقادم, مقادم حجازية, Hijazi Trotter Soup]
about: مرق كوارع الغنم بالمستكة والهيل، يُباع في جدة ومكة من الفجر.
course: soup
serves: 4
minutes: {prep: 20, cook: 200}
picture: soup cream
steps:
- do: نغلي الكوارع في ماء وفير مع الخل 15 دقيقة ثم نشطفها.
  add: [trotters 1.6 kg (كوارع غنم منظفة), water, vinegar 3 tbsp]
  timer: 15
  skill: [blanch]
  cue: تخرج الرغوة.
- do: نطهوها في الماء مع البصل والهيل والمستكة والشيبة والفلفل الأسود في قدر مغطاة على نار هادئة 3 ساعات.
  add: [water 2.5 l, onion 2 (أرباع), cardamom 6, mastic 3, shaiba 1, black-peppercorn 1 tsp]
  timer: 180
  skill: [simmer]
  cue: تنفصل عن العظم.
- do: نصفي المرق ونعيدها إليه مع الثوم والكمون والملح ونغلي 5 دقائق، ونقدمها بالليمون.
  add: [garlic 4 (مهروس), cumin 1 tsp, salt 2 tsp, lemon 1]
  timer: 5
  skill: [simmer]
  cue: تهدأ حدة الثوم.
