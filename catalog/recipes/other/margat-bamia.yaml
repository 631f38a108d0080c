title: مرقة بامية عراقية
aliases: [تمن وبامية, مرگة بامية, Iraqi Okra Stew]
about: بامية صغيرة في مرق أحمر كثير الثوم، تُطبخ بلا بصل ولا كزبرة في بيوت بغدادية كثيرة.
course: main
serves: 5
minutes: {prep: 15, cook: 115}
picture: stew red
steps:
- do: نحمّر الضلوع في الزيت 8 دقائق.
  add: [lamb-ribs 800 g, vegetable-oil 1 tbsp]
  timer: 8
  cue: تتحمر ويذوب بعض دهنها.
- do: نضيف الماء وننزع الرغوة، ونغطيها على نار هادئة 70 دقيقة.
  add: [water 1.5 l]
  timer: 70
  skill: [simmer]
  cue: يكاد اللحم يترك العظم.
- do: نضيف البامية وفصوص الثوم والطماطم ومعجون الطماطم والملح، ونطبخها 35 دقيقة بلا تقليب كثير.
  add: [okra 500 g, garlic 10, tomato 3 (معصورة), tomato-paste 4 tbsp, salt 2 tsp]
  timer: 35
  skill: [stew]
  cue: تلين البامية ويثقل المرق.
- do: نضيف عصير الليمون ونقدّمها مع الأرز.
  add: [lemon-juice 2 tbsp, cooked-rice 750 g optional]
