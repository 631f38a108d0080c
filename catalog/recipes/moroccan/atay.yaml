title: أتاي بالنعناع
aliases: [الشاي المغربي, شاي أخضر بالنعناع, Moroccan Mint Tea]
about: شاي الضيافة المغربية، يُغلى في البرّاد ويُصب من علوّ لتعلوه الرغوة.
course: drink
labels: [classic]
serves: 4
minutes: {prep: 5, cook: 4, wait: 3}
equipment: [برّاد]
picture: hot-drink golden
steps:
- do: نشطف الشاي الأخضر في البرّاد بقليل من الماء المغلي ونسكب ماء الشطف.
  add: [green-tea 1 tbsp (حبوب), water]
- do: نضيف الماء المغلي، ونضع البرّاد على نار هادئة 4 دقائق.
  add: [water 700 ml]
  timer: 4
  cue: تطفو الأوراق ويبدأ الغليان.
- do: نرفعه ونغمر فيه النعناع مع السكر، ونتركه 3 دقائق.
  add: [mint 1, sugar 3 tbsp]
  wait: 3
  skill: [infuse]
  cue: يتلون الشراب وتفوح رائحته.
- do: نصب كأسًا ونعيدها إلى البرّاد مرتين، ثم نصب من علوّ.
