title: جبن البانير المنزلي
aliases: [طريقة البانير, جبنة هندية, Homemade Paneer]
about: جبن طازج يُخثَّر بالليمون بلا منفحة، فلا يذوب في الطبخ.
course: side
serves: 4
minutes: {prep: 15, cook: 15, wait: 60}
picture: sweet-bites white square
steps:
- do: نسخّن الحليب على نار متوسطة 15 دقيقة مع التحريك.
  add: [milk 2 l (طازج كامل الدسم)]
  timer: 15
  cue: يبدأ بالفوران.
- do: نطفئ النار ونضيف عصير الليمون تدريجيًا مع تحريك هادئ.
  add: [lemon-juice 5 tbsp]
  skill: [curdle]
  cue: تنفصل الخثارة ويصفو السائل.
- do: نصفيه في الشاش ونشطفه ونعصره، ونضع فوقه قدرًا ثقيلة ساعة.
  add: [cheesecloth 1]
  wait: 60
  skill: [drain]
- do: نقطعه مكعبات ونحفظه في الثلاجة مغمورًا بالماء.
