title: تشوروز
aliases: [شوروز, تشورو بالقرفة, Churros]
about: أصابع إسبانية محززة، وحزوزها تمنعها من الانفجار في الزيت.
course: sweet
labels: [kids]
serves: 4
minutes: {prep: 20, cook: 20, wait: 10}
picture: fried-sweet golden finger
steps:
- do: نغلي الماء مع الزيت والملح، ونضيف الدقيق ونقلّب دقيقتين.
  add: [water 250 ml, vegetable-oil 2 tbsp, salt 0.25 tsp, flour 150 g]
  timer: 2
  cue: تتكون عجينة ملساء.
- do: نتركها 10 دقائق، ونكبسها بلا هواء في كيس متين برأس نجمي.
  add: [piping-bag]
  wait: 10
- do: نضغطها أصابع في زيت غزير على 180 درجة ونقصها بالمقص، ونقليها 4 دقائق ونحن بعيدون عن الرذاذ.
  add: [vegetable-oil]
  timer: 4
  skill: [pipe-fry]
  cue: تصير ذهبية مقرمشة.
- do: نمرّغها في السكر والقرفة.
  add: [sugar 70 g, cinnamon 1 tsp]
