title: سلطة بانتيسكا بالبطاطس والقبار
aliases: [سلطة بطاطس صقلية, Insalata Pantesca]
about: من جزيرة بانتيليريا الواقعة بين صقلية وتونس، والمشهورة بقبارها.
course: salad
serves: 4
minutes: {prep: 15, cook: 30}
picture: salad yellow
steps:
- do: نسلق البطاطس بقشرها 30 دقيقة، ونقشرها ونقطعها حين تفتر.
  add: [potato 600 g, water]
  timer: 30
  skill: [boil]
  cue: تدخلها السكين بسهولة.
- do: نضيف الطماطم والبصل والزيتون والقبار.
  add: [cherry-tomato 300 g (أنصاف), red-onion 1 (شرائح), black-olive 70 g, caper 2 tbsp]
- do: نتبلها بزيت الزيتون والخل والأوريغانو والملح.
  add: [olive-oil 4 tbsp, grape-vinegar 1.5 tbsp, oregano 1 tsp, salt 0.5 tsp]
  skill: [dress]
