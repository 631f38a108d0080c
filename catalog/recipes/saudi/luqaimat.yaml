title: لقيمات
aliases: [لقيمات بالدبس, لگيمات, Luqaimat]
about: كرات مقرمشة بالهيل والزعفران تُسقى بدبس التمر في ليالي رمضان الخليجية.
course: sweet
labels: [classic, ramadan, kids]
serves: 6
minutes: {prep: 20, cook: 25, wait: 60}
picture: fried-sweet golden ball
steps:
- do: نخلط الدقيق والنشا والخميرة والسكر والهيل والزعفران والملح بالماء، ونضرب العجينة باليد حتى تصير لزجة تمط.
  add: [flour 250 g, cornstarch 2 tbsp, yeast 2 tsp, sugar 1 tsp, ground-cardamom 0.5 tsp, saffron pinch, salt 0.25 tsp, water 270 ml (دافئ)]
  skill: [mix-batter]
- do: نغطيها ساعة حتى تتضاعف، ثم نحركها لنخرج هواءها.
  wait: 60
  skill: [proof]
- do: نسخن الزيت إلى 170 درجة، ونسقط فيه كرات صغيرة بملعقة مدهونة، ونقلبها باستمرار 6 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 6
  skill: [deep-fry]
  cue: تصير ذهبية قاسية القشرة.
- do: نصفيها ونصب عليها الدبس وننثر السمسم.
  add: [date-molasses 0.5 cup, sesame 1 tbsp optional]
