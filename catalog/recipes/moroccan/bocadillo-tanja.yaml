title: البوكاديوس الطنجاوي
aliases: [بوكاديو بالطون, Tangier Bocadillo]
about: شطيرة ورثتها طنجة عن الإسبان، وتُحشى بالتونة والبطاطس والزيتون معًا.
course: main
serves: 2
minutes: {prep: 15, cook: 12}
picture: sandwich golden
steps:
- do: نسلق البطاطس والبيض في ماء مع الملح 12 دقيقة، ثم نقشّر البيض ونقطعه.
  add: [potato 1 (مكعبات), egg 2 optional, water, salt 0.5 tsp]
  timer: 12
  skill: [boil-eggs]
  cue: تلين البطاطس.
- do: نشق الخبز وندهنه بالمايونيز والهريسة.
  add: [baguette 1, mayonnaise 2 tbsp or olive-oil, harissa 1 tsp optional]
- do: نملؤه بالتونة والبطاطس والبيض والطماطم والبصل والزيتون.
  add: [canned-tuna 1, tomato 1 (مفرومة), red-onion 0.5 (مفروم), green-olive 40 g (حلقات)]
