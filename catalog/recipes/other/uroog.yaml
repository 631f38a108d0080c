title: كباب عروق
aliases: [عروگ, كباب طاوة, Uroog]
about: أقراص عراقية نصفها لحم ونصفها خضار، تُقلى للعشاء مع الشاي.
course: main
serves: 4
minutes: {prep: 20, cook: 20}
picture: fritters brown oval
steps:
- do: نفرم البصل والطماطم والفلفل والبقدونس ناعمًا.
  add: [onion 2, tomato 1, green-bell-pepper 1, parsley 1]
  skill: [chop]
- do: نخلطها باللحم والدقيق والبهارات والكركم والملح حتى تصير عجينة طرية.
  add: [minced-beef 400 g, flour 0.75 cup or chickpea-flour, mixed-spice 2 tsp, turmeric 0.5 tsp, salt 1.25 tsp]
- do: نشكّل بيد مبللة أقراصًا بيضوية رقيقة، ونقليها على دفعات في الزيت على نار متوسطة 4 دقائق لكل وجه.
  add: [vegetable-oil 0.5 cup]
  timer: 4
  skill: [pan-fry]
  cue: تتحمر ولا أثر للون الوردي داخلها.
