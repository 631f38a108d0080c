title: بطاطس ودجز
aliases: [ودجز بالفرن, بطاطس ويدجز, Potato Wedges]
about: أهلّة بطاطس بقشرها تقرمش في الفرن بقليل من الزيت.
course: side
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 40}
equipment: [فرن]
picture: fries orange boat
steps:
- do: نفرك البطاطس ونقطعها أهلّة ونجففها.
  add: [potato 900 g]
- do: نقلّبها بالزيت والنشا والبابريكا والثوم والملح.
  add: [olive-oil 3 tbsp, cornstarch 1 tbsp, paprika 2 tsp, garlic-powder 1 tsp, salt 1 tsp]
- do: نخبزها طبقة واحدة في فرن مسخّن على 220 درجة 40 دقيقة، ونقلبها مرة.
  timer: 40
  skill: [roast]
  cue: تتحمر حوافها ويلين قلبها.
