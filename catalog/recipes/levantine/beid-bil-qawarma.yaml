title: بيض بالقاورما
aliases: [بيض بقورما, Eggs with Awarma]
about: فطور جبلي لبناني يُقلى فيه البيض بدهن اللحم المحفوظ.
course: breakfast
serves: 3
minutes: {prep: 5, cook: 8}
picture: eggs golden disc
steps:
- do: نسخّن القاورما في مقلاة على نار متوسطة 3 دقائق.
  add: [qawarma 100 g]
  timer: 3
  skill: [melt]
  cue: يذوب دهنها.
- do: نفقس البيض فوقها ونطهوه 5 دقائق، ونسقي وجهه من الدهن.
  add: [egg 6]
  timer: 5
  skill: [pan-fry]
  cue: يتماسك البياض.
- do: نرشّ البهار الحلو والملح.
  add: [allspice 0.25 tsp, salt pinch]
