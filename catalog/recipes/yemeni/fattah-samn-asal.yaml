title: فتة سمن وعسل
aliases: [فتوت بالسمن والعسل, فتة عسل, Yemeni Honey Fattah]
about: خبز البر بالسمن البلدي وعسل السدر، يُقدَّم للنفساء وللضيف في الصباح.
course: breakfast
labels: [classic]
serves: 4
minutes: {prep: 8, cook: 5}
picture: fatteh golden
steps:
- do: نفت الخبز قطعًا صغيرة.
  add: [whole-wheat-bread 350 g (فطير بر)]
- do: نقلبه في السمن على نار متوسطة 5 دقائق ونرشه بالماء الساخن.
  add: [ghee 5 tbsp or coconut-oil, water 4 tbsp]
  timer: 5
  skill: [saute]
  cue: يلين ويلمع.
- do: نكبسه في طبق ونصب العسل وننثر حبة البركة.
  add: [honey 5 tbsp, nigella 1 tsp]
