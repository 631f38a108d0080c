title: ذرة مسلوقة
aliases: [عرانيس ذرة, درة مسلوقة, Boiled Corn on the Cob]
about: أكواز الذرة الحلوة بالزبدة والملح. الذرة البلدية البيضاء أقسى، وتحتاج سلقًا أطول بكثير.
course: side
labels: [kids]
serves: 4
minutes: {prep: 5, cook: 18}
picture: vegetables yellow
steps:
- do: ننزع عن الذرة أوراقها وخيوطها ونغسلها، ونكسر الكوز نصفين إن لم تسعه القدر.
  add: [corn-on-the-cob 4 (صفراء حلوة)]
- do: ننزلها في ماء يغلي يغمرها، ونغطيها على نار متوسطة 10 دقائق.
  add: [water]
  timer: 10
  skill: [boil]
  cue: يغمق لون الحبات وتثقبها الشوكة بسهولة.
- do: نرفعها بملقط، وندهنها بالزبدة وهي ساخنة، ونرش الملح وعصير الليمون.
  add: [butter 30 g or olive-oil 2 tbsp, salt 0.5 tsp, lemon-juice 1 tbsp optional]
