title: قرصان
aliases: [قرصان نجدي, قرصان بالخضار, Qursan]
about: أرغفة بر رقيقة مجففة تُسقى بمرق اللحم والخضار، وتجاور الجريش في ولائم نجد.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 20, cook: 115, wait: 10}
picture: fatteh red
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [bone-in-lamb 900 g, onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الطماطم ومعجونها والبهارات واللومي والملح والماء، ونطهو مغطى 75 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 2 tbsp, gulf-spice 1 tbsp, dried-lime 2, salt 2.5 tsp, water 2 l]
  timer: 75
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف القرع والكوسا والفاصوليا والجزر ونطهو 25 دقيقة، ثم نرفعها مع اللحم.
  add: [pumpkin 300 g (قطع كبيرة), zucchini 2 (قطع كبيرة), green-bean 150 g (أنصاف), carrot 1 (دوائر سميكة)]
  timer: 25
  skill: [stew]
  cue: تلين الخضار.
- do: نكسر الرقاق في المرق ونضيف حبة البركة، ونغطيه بعيدًا عن النار 10 دقائق.
  add: [regag 350 g (قرصان بر جاف), nigella 1 tsp]
  wait: 10
- do: نغرفه ونرتب فوقه اللحم والخضار.
