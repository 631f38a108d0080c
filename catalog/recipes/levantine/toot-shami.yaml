title: شراب التوت الشامي
aliases: [توت شامي, عصير توت, Mulberry Sharbat]
about: شراب الصيف من التوت الأسود الحامض، يُعقد مركزًا ويُخفف عند الطلب.
course: drink
serves: 10
minutes: {prep: 20, cook: 15, wait: 60}
picture: cold-drink purple
steps:
- do: نهرس التوت ونعصره عبر مصفاة ناعمة.
  add: [mulberry 1 kg (أسود)]
  skill: [mash]
- do: نغلي عصيره مع السكر وعصير الليمون على نار هادئة 15 دقيقة وننزع الرغوة.
  add: [sugar 450 g, lemon-juice 2 tbsp]
  timer: 15
  skill: [syrup, skim]
  cue: يثخن قليلًا.
- do: نبرّده ساعة.
  wait: 60
- do: نخففه بالماء البارد ونقدّمه مع الثلج.
  add: [water 1.75 l, ice 20]
