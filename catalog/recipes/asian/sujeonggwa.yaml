title: شراب القرفة والزنجبيل الكوري
aliases: [سوجونغوا, Sujeonggwa]
about: يُشرب باردًا بعد ولائم رأس السنة الكورية، وتُنقع فيه الكاكا المجففة.
course: drink
serves: 6
minutes: {prep: 8, cook: 40, wait: 180}
picture: cold-drink brown
steps:
- do: نغلي القرفة والزنجبيل في الماء بغطاء موارب على نار هادئة 40 دقيقة.
  add: [cinnamon-stick 5, ginger 50 g (شرائح), water 1.6 l]
  timer: 40
  skill: [infuse]
  cue: يصير بنيًا محمرًا.
- do: نصفيه ونذيب فيه السكر البني.
  add: [brown-sugar 130 g]
- do: نضيف الكاكا حين يفتر، ونبرّده 3 ساعات.
  add: [persimmon 3 optional (مجففة)]
  wait: 180
