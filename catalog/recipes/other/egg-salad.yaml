title: سلطة البيض
aliases: [سلطة بيض, سلطة البيض المسلوق, سلطة بيض بالمايونيز, بيض بالمايونيز, سلاطة بيض, Egg Salad]
about: بيض مسلوق بتتبيلة كريمية وقطع مقرمشة، يؤكل بالشوكة أو يُحشى به الساندويتش.
course: salad
serves: 3
minutes: {prep: 10, cook: 11, wait: 10}
picture: salad yellow
steps:
- do: ننزل البيض بملعقة في ماء يغلي، ونسلقه على نار متوسطة 11 دقيقة.
  add: [egg 6]
  timer: 11
  skill: [boil-eggs]
  cue: نشق بيضة فنجد صفارها متماسكًا حتى وسطه.
- do: ننقله إلى ماء شديد البرودة 10 دقائق، ثم نقشره ونقطعه مكعبات.
  wait: 10
- do: نخلط المايونيز والخردل وعصير الليمون والملح والفلفل الأسود في وعاء التقديم.
  add: [mayonnaise 4 tbsp or greek-yogurt, mustard 1 tsp optional, lemon-juice 2 tsp, salt 0.25 tsp, black-pepper 0.25 tsp]
- do: نضيف البيض والبصل الأخضر والخيار المخلل، ونقلّب بخفة كي لا تنهرس القطع.
  add: [green-onion 2 (مفروم), pickled-cucumber 40 g (مفروم)]
  skill: [dress]
- do: نرش البابريكا ونقدمها باردة مع التوست. تبقى مغطاة في الثلاجة 3 أيام.
  add: [paprika pinch, toast 6 optional or gluten-free-bread]
