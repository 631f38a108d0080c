title: رايب المحلبة
aliases: [الرايب المغربي, Moroccan Raib]
about: لبن محلّى يتخثر في كؤوسه، وتبيعه المحلبات مع الحرشة.
course: sweet
labels: [kids]
serves: 6
minutes: {prep: 10, cook: 8, wait: 540}
picture: pudding white
steps:
- do: نسخّن الحليب مع السكر والحليب البودرة على نار متوسطة 8 دقائق.
  add: [milk 1 l (مبستر), sugar 80 g, milk-powder 3 tbsp]
  timer: 8
  cue: يذوب السكر ويتصاعد البخار.
- do: ندعه يفتر إلى 43 درجة، ثم نخفق فيه الزبادي وماء الزهر.
  add: [yogurt 200 g, orange-blossom-water 2 tsp]
  skill: [whisk]
- do: نصبه في كؤوس ونغطيها في مكان دافئ 6 ساعات دون تحريك.
  wait: 360
  skill: [ferment]
- do: نبرّده في الثلاجة 3 ساعات.
  wait: 180
