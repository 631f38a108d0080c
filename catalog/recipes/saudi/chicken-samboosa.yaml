title: سمبوسة الدجاج
aliases: [سمبوسك دجاج, سمبوسة فراخ, سمبوسك بالفراخ, Chicken Samosa]
about: سمبوسة بحشوة دجاج مبهّر وفلفل رومي، تُحضَّر قبل رمضان وتُجمَّد.
course: side
labels: [ramadan]
serves: 6
minutes: {prep: 35, cook: 30, wait: 20}
picture: turnovers golden triangle
steps:
- do: نشوّح البصل والفلفل الرومي في الزيت على نار متوسطة 5 دقائق.
  add: [onion 1 (مفروم), bell-pepper 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الدجاج والثوم والكمون والكركم والفلفل الأسود والملح، ونقلّب على نار عالية 10 دقائق.
  add: [chicken-breast 400 g or minced-chicken (مقطع ناعمًا), garlic 2 (مهروس), cumin 1 tsp, turmeric 0.5 tsp, black-pepper 0.5 tsp, salt 1 tsp]
  timer: 10
  skill: [brown]
  cue: يجف ماؤه ولا أثر للون الوردي.
- do: نخلط معه الكزبرة الخضراء ونفرده في صحن 20 دقيقة ليبرد.
  add: [cilantro 4 tbsp (مفرومة)]
  wait: 20
- do: نثني طرف كل رقاقة قمعًا ونملؤه، ثم نكمل لفها ونغلقها بالدقيق المذاب في الماء.
  add: [samosa-wrapper 24, flour 2 tbsp, water 3 tbsp]
  skill: [seal-pastry]
- do: نقلي المثلثات في زيت على 170 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 4
  skill: [deep-fry]
  cue: تتحمر من الوجهين وتقرمش.
- do: نرفعها على شبك. يبقى المقلي في الثلاجة يومين، وغير المقلي في المجمد شهرين.
