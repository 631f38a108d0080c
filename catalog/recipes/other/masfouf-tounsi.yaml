title: مسفوف تونسي بالرمان
aliases: [مسفوف, مسفوف بالدقلة, Tunisian Masfouf]
about: كسكسي دقيق محلى يُتسحّر به في رمضان.
course: sweet
serves: 5
minutes: {prep: 20, cook: 40}
equipment: [كسكاس]
picture: couscous cream
steps:
- do: نفرك الكسكس بالزيت والماء، ونفوّره فوق ماء يغلي 20 دقيقة.
  add: [couscous 400 g (دقيق الحبة), olive-oil 1 tbsp, water 0.75 cup]
  timer: 20
  skill: [steam-couscous]
  cue: يصعد البخار من وجهه.
- do: نفرّغه ونرشه بالماء ونفك حباته، ونفوّره ثانية 20 دقيقة.
  add: [water 1 cup]
  timer: 20
  cue: يصير طريًا خفيفًا.
- do: نخلطه ساخنًا بالزبدة والسكر وماء الزهر.
  add: [butter 60 g or olive-oil 3 tbsp, powdered-sugar 70 g, orange-blossom-water 1 tbsp]
- do: نزيّنه بحب الرمان والتمر واللوز.
  add: [pomegranate 2, date 10, almond 50 g optional]
