title: كفتاجي
aliases: [كفتاجي تونسي, كفتاجي قيرواني, Kafteji]
about: خضار مقلية تُفرم مع البيض بسكينين متقاطعتين، وتشتهر به القيروان.
course: main
serves: 4
minutes: {prep: 25, cook: 35}
picture: saute orange
steps:
- do: نقلي البطاطس في زيت غزير 10 دقائق ونصفيها.
  add: [potato 3 (أصابع), vegetable-oil]
  timer: 10
  skill: [deep-fry]
  cue: تصير ذهبية.
- do: نجفف القرع والكوسا والفلفل والطماطم، ونقلي كل صنف وحده 5 دقائق ونحذر تطاير الزيت، ثم نقشّر الفلفل والطماطم.
  add: [pumpkin 300 g (شرائح), zucchini 1 (دوائر), green-bell-pepper 3 (مشقوق بلا بذور), tomato 3 (أنصاف)]
  timer: 5
  cue: تلين وتتحمر أطرافها.
- do: نقلي البيض في قليل من الزيت 3 دقائق.
  add: [egg 4]
  timer: 3
  cue: يتماسك.
- do: نفرم الخضار والبيض معًا بسكينين مع التابل والملح، وننثر البطاطس والبقدونس.
  add: [tabil 1.5 tsp, salt 1.25 tsp, parsley 0.25]
