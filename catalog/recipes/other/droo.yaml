title: درع تونسي
aliases: [صحلب تونسي, صحفة درع, Droo]
about: عصيدة خفيفة من دقيق الذرة الرفيعة، تُشرب ساخنة في صباحات الشتاء.
course: breakfast
serves: 4
minutes: {prep: 5, cook: 12}
picture: porridge cream
steps:
- do: نذيب دقيق الذرة الرفيعة في الحليب والماء الباردين.
  add: [sorghum-flour 100 g, milk 600 ml or rice-milk, water 400 ml]
- do: نحرّكه مع السكر على نار متوسطة 12 دقيقة.
  add: [sugar 4 tbsp]
  timer: 12
  skill: [thicken]
  cue: يثخن ويزول طعم الدقيق.
- do: نعطّره بماء الزهر، ونرش عليه الزنجبيل ونفتّ الحلاوة الطحينية.
  add: [orange-blossom-water 2 tsp, ground-ginger 0.5 tsp, halva 40 g optional]
