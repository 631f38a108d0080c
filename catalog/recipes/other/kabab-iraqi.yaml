title: كباب عراقي
aliases: [كباب الفلوجة, كباب أربيل, Iraqi Kabab]
about: كباب لا يدخله من التوابل إلا الملح، وطراوته من لية الغنم.
course: main
serves: 5
minutes: {prep: 35, cook: 20, wait: 120}
equipment: [شواية, أسياخ عريضة]
picture: skewers brown
steps:
- do: نعجن اللحم واللية والبصل والدقيق والملح حتى يصير الخليط لزجًا.
  add: [minced-lamb 800 g, tail-fat 200 g (مفرومة), onion 1 (مفروم ومعصور), flour 2 tbsp or rice-flour, salt 2 tsp]
- do: نبرّده في الثلاجة ساعتين.
  wait: 120
- do: نمدّه بيد مبللة على أسياخ عريضة، ونحززه بالإبهام والسبابة.
  skill: [skewer]
- do: نشويه مع الطماطم فوق فحم متوهج 10 دقائق، ونقلّبه مبكرًا وكثيرًا كي لا يسقط.
  add: [tomato 5, charcoal]
  timer: 10
  skill: [grill]
  cue: يتحمر ولا أثر للون الوردي في وسطه.
- do: نقدّمه مع البصل المفروك بالسماق.
  add: [onion 2 (شرائح), sumac 1 tbsp]
