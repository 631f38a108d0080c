title: خبز دقيق الأرز
aliases: [خبز الأرز, عيش دقيق الرز, توست دقيق الأرز, خبز السيليوم, Rice Flour Bread]
about: قالب يُقطع شرائح للشطائر. قشور السيليوم هي التي تمسكه، فلا يُستغنى عنها.
course: bread
serves: 8
minutes: {prep: 15, cook: 60, wait: 175}
equipment: [فرن, قالب توست طوله 22 سم]
picture: loaf cream
steps:
- do: نخفق السيليوم في الماء ونتركه 5 دقائق حتى يغلظ ويتماسك.
  add: [psyllium 20 g (قشور كاملة), water 430 ml (دافئ)]
  wait: 5
- do: نخلط دقيق الأرز ونشا البطاطس والخميرة والسكر والملح، ثم نعجنها بمنقوع السيليوم والزيت والخل حتى تصير عجينة ملساء دبقة.
  add: [rice-flour 280 g (ناعم), potato-starch 140 g or tapioca-starch or cornstarch, yeast 2 tsp, sugar 1 tbsp, salt 1.25 tsp, olive-oil 2 tbsp, apple-vinegar 2 tsp]
  skill: [knead]
- do: نضعها في القالب المبطّن بورق زبدة ونملّس وجهها بيد مبللة، ونغطيها في مكان دافئ 50 دقيقة.
  add: [baking-paper]
  wait: 50
  skill: [proof]
  cue: يزيد حجمها بمقدار النصف.
- do: نخبزها في فرن مسخّن على 210 درجات 60 دقيقة.
  timer: 60
  skill: [bake]
  cue: تقسو القشرة ويُسمع صوت أجوف عند النقر على قاعها.
- do: نخرج الرغيف إلى شبك ونتركه ساعتين، فلبّه يلتصق بالسكين إن قُطع دافئًا.
  wait: 120
