title: حلاوة السميد الهندية
aliases: [سوجي حلوى, شيرا, Sooji Halwa]
about: سميد محمّص بالسمن يُسقى ماءً محلّى، ويؤكل صباح الأعياد.
course: sweet
serves: 5
minutes: {prep: 5, cook: 20}
picture: pudding golden
steps:
- do: نسخّن الماء والسكر والهيل والزعفران 4 دقائق.
  add: [water 560 ml, sugar 160 g, ground-cardamom 0.5 tsp, saffron pinch]
  timer: 4
  cue: يذوب السكر.
- do: نحمّص السميد في السمن على نار هادئة 10 دقائق، ونضيف الكاجو والزبيب في آخرها.
  add: [semolina 170 g, ghee 110 g or coconut-oil, cashew 25 g optional, raisin 25 g]
  timer: 10
  skill: [toast]
  cue: يصير ذهبيًا فاتحًا.
- do: نصب الماء المحلّى بحذر لأنه يتطاير، ونحرّك 4 دقائق.
  timer: 4
  cue: يتشربه السميد ويترك جوانب القدر.
