title: شاي بالحبق المديني
aliases: [شاهي حبق, شاي نعناع مديني, Madinah Mint Tea]
about: الحبق نعناع عطري تشتهر به مزارع المدينة، ويُخدَّر مع الشاي ولا يُغلى.
course: drink
serves: 4
minutes: {prep: 5, cook: 4, wait: 5}
picture: hot-drink red
steps:
- do: نغلي الماء مع الشاي والسكر 3 دقائق.
  add: [water 1 l, tea 1 tbsp, sugar 2 tbsp]
  timer: 3
  skill: [boil]
  cue: يصير أحمر صافيًا.
- do: نطفئ ونضيف النعناع والورد، ونغطيه 5 دقائق.
  add: [mint 0.5 (حبق), dried-rose 1 tsp]
  wait: 5
  skill: [infuse]
  cue: تفوح رائحته.
