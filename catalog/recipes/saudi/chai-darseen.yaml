title: شاي دارسين
aliases: [دارسين, چاي دارسين, Darseen Tea]
about: الدارسين هو القرفة في الخليج، ويُغلى وحده في ليالي الشتاء.
course: drink
serves: 4
minutes: {prep: 3, cook: 15}
picture: hot-drink red
steps:
- do: نغلي القرفة في الماء على نار هادئة 15 دقيقة.
  add: [cinnamon-stick 4, water 1 l]
  timer: 15
  skill: [infuse]
  cue: يحمر الماء.
- do: نحليه بالسكر ونصبه، وننثر الجوز.
  add: [sugar 3 tbsp, walnut 2 tbsp optional (مفروم)]
