title: عجوة بالبيض
aliases: [بيض بالعجوة, عجوة بالسمنة, Egyptian Dates with Eggs]
about: فطور شتوي حلو من رشيد والواحات، تُليَّن فيه العجوة في السمن قبل البيض.
course: breakfast
serves: 3
minutes: {prep: 5, cook: 7}
picture: eggs brown threads
steps:
- do: نفتت العجوة في السمن على نار هادئة، وندعكها بالملعقة 4 دقائق.
  add: [date-paste 150 g, ghee 2 tbsp or coconut-oil]
  timer: 4
  cue: تلين وتتشرب السمن.
- do: نخفق البيض مع القرفة.
  add: [egg 4, cinnamon 0.25 tsp]
  skill: [whisk]
- do: نصبه على العجوة ونقلّب 3 دقائق.
  timer: 3
  skill: [scramble]
  cue: يتماسك البيض حول قطعها.
