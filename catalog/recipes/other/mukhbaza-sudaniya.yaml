title: مخبازة بورتسودان
aliases: [مخبازة, مخبازة بالموز, Sudanese Mukhbaza]
about: حلوى شرق السودان، خبز ساخن يُدعك بالموز والسمن.
course: sweet
serves: 4
minutes: {prep: 10, cook: 5}
picture: porridge golden
steps:
- do: نفتّ الخبز صغيرًا ونقلّبه في السمن على نار متوسطة 5 دقائق.
  add: [tannour-bread 2, ghee 3 tbsp or coconut-oil]
  timer: 5
  skill: [toast]
  cue: يسخن وتتحمر أطرافه.
- do: نهرس الموز وندعكه بالخبز حتى يمتزجا.
  add: [banana 4 (ناضج)]
  skill: [mash]
- do: نصب عليه الحليب الدافئ والعسل.
  add: [milk 0.5 cup optional, honey 3 tbsp]
