title: البيض بالخليع
aliases: [طاجين الخليع والبيض, Khlii and Eggs]
about: فطور فاس، يُقلى بيضه في دهن اللحم المقدد المحفوظ.
course: breakfast
serves: 2
minutes: {prep: 5, cook: 9}
picture: eggs yellow disc
steps:
- do: نسخّن الخليع بقليل من دهنه في مقلاة على نار هادئة 4 دقائق.
  add: [khlii 100 g]
  timer: 4
  skill: [melt]
  cue: يذوب الدهن ويلين الخليع.
- do: نكسر البيض فوقه ونغطيه 5 دقائق، ثم نرش الكمون.
  add: [egg 4, cumin 0.5 tsp]
  timer: 5
  skill: [pan-fry]
  cue: يتماسك البياض.
