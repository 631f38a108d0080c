title: بثيث
aliases: [بثيثة, Batheeth]
about: تمر يُفرك بالدقيق المحمص والسمن، كان زاد السفر لأنه لا يفسد سريعًا.
course: sweet
serves: 8
minutes: {prep: 20, cook: 12}
picture: sweet-bites brown ball
steps:
- do: نحمّص الدقيق على نار هادئة 12 دقيقة.
  add: [whole-wheat-flour 150 g or millet-flour]
  timer: 12
  skill: [toast]
  cue: يصير ذهبيًا وتفوح رائحته.
- do: نرفعه ونضيف السمن والتمر والهيل والشمر، ونفركه حين يفتر حتى يمتزج.
  add: [ghee 80 g or coconut-oil, date 400 g (لين منزوع النوى), ground-cardamom 1 tsp, fennel-seed 0.5 tsp (مطحون)]
  skill: [rub-in]
- do: نشكله كرات صغيرة.
  skill: [shape-balls]
