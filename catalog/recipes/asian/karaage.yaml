title: دجاج كاراغي
aliases: [كاراجي, دجاج مقلي ياباني, Karaage]
about: لقم فخذ متبلة تُغلف بنشا البطاطس وتُقلى مرتين.
course: main
serves: 4
minutes: {prep: 15, cook: 14, wait: 30}
picture: fritters golden
steps:
- do: نتبل الدجاج بصلصة الصويا والزنجبيل والثوم والسكر في الثلاجة 30 دقيقة.
  add: [chicken-thigh 700 g (لقم بلا عظم), soy-sauce 3 tbsp or coconut-aminos, ginger 20 g (مبشور), garlic 2 (مهروس), sugar 1 tsp]
  wait: 30
  skill: [marinate]
- do: نغلفه بنشا البطاطس ونقليه في الزيت على 160 درجة 4 دقائق لكل دفعة.
  add: [potato-starch 110 g, vegetable-oil (للقلي)]
  timer: 4
  skill: [deep-fry]
  cue: تتماسك قشرة شاحبة.
- do: نرفع الحرارة إلى 185 درجة ونقليه ثانية دقيقتين، ونقدمه مع الليمون.
  add: [lemon 1 optional]
  timer: 2
  cue: مقرمش وناضج من الداخل.
