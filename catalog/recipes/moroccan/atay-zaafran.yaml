title: شاي الزعفران التالويني
aliases: [أتاي بالزعفران, Taliouine Saffron Tea]
about: شاي تالوين، بلدة الزعفران المغربي، يحل فيه الزعفران محل النعناع شتاء.
course: drink
serves: 4
minutes: {prep: 5, cook: 4, wait: 5}
picture: hot-drink yellow
steps:
- do: نشطف الشاي الأخضر بماء مغلي، ثم نغليه مع الماء على نار هادئة 4 دقائق.
  add: [green-tea 2 tsp, water 700 ml]
  timer: 4
  cue: تتفتح الأوراق.
- do: نضيف الزعفران والسكر، ونتركه مغطى 5 دقائق.
  add: [saffron pinch, sugar 2 tbsp]
  wait: 5
  skill: [infuse]
  cue: يتلون الشراب وتفوح رائحته.
