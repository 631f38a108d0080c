title: معصوب
aliases: [معصوب بالقشطة, معصوب ملكي, Masoub]
about: خبز بر يُدق مع الموز الناضج والسمن، فطور أسواق جدة ومكة.
course: breakfast
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 5}
picture: porridge golden
steps:
- do: نفرم الخبز فرمًا خشنًا.
  add: [whole-wheat-bread 300 g (أقراص بر)]
  skill: [chop]
- do: نهرس الموز مع السكر ونخلطه بالخبز.
  add: [banana 4 (ناضج جدًا), sugar 1 tbsp]
  skill: [mash]
- do: نقلّب الخليط في السمن على نار متوسطة 5 دقائق.
  add: [ghee 3 tbsp or coconut-oil]
  timer: 5
  skill: [saute]
  cue: يسخن ويتماسك.
- do: نغرفه ونغطيه بالقشطة والعسل وحبة البركة.
  add: [qishta 170 g or coconut-cream, honey 3 tbsp, nigella 0.5 tsp]
