title: شاي بالميرمية
aliases: [شاي مرمية, Sage Tea]
about: شاي الشتاء في فلسطين والأردن، بميرمية الجبل المجففة.
course: drink
serves: 4
minutes: {prep: 3, cook: 5, wait: 4}
picture: hot-drink brown
steps:
- do: نغلي الماء مع السكر 5 دقائق.
  add: [water 1 l, sugar 2 tbsp optional]
  timer: 5
  skill: [boil]
  cue: يغلي بقوة.
- do: نطفئ النار ونضيف الشاي والميرمية، ونغطي الإبريق 4 دقائق.
  add: [tea 1 tbsp, dried-sage 1 tbsp]
  wait: 4
  skill: [infuse]
  cue: يصير لونه عنبريًا.
- do: نصفيه في كاسات صغيرة.
