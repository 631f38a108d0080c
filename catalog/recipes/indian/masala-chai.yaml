title: شاي ماسالا
aliases: [شاي هندي, مسالا تشاي, Masala Chai]
about: شاي يُغلى مع الحليب والزنجبيل، يُباع في كل زاوية في الهند.
course: drink
serves: 4
minutes: {prep: 5, cook: 11}
picture: hot-drink brown
steps:
- do: ندق الزنجبيل والبهارات ونغليها في الماء 4 دقائق.
  add: [ginger 20 g, cardamom 5, clove 3, cinnamon-stick 1, black-peppercorn 0.25 tsp, water 2 cup]
  timer: 4
  skill: [pound, infuse]
  cue: يصفرّ الماء.
- do: نضيف الشاي والسكر ونغلي دقيقتين.
  add: [tea 4 tsp, sugar 2 tbsp]
  timer: 2
  cue: يدكن لونه.
- do: نصب الحليب ونتركه على نار متوسطة 5 دقائق، ونبعده كلما فار، ثم نصفيه.
  add: [milk 2 cup or oat-milk]
  timer: 5
  cue: يصير بلون الكراميل.
