title: صانونة صيد عدنية
aliases: [صانونة سمك, صالونة سمك, إيدام سمك, Adeni Fish Sanouna]
about: مرق السمك الذي يُصب على الأرز في غداء عدن اليومي، والصيد اسم السمك هناك.
course: main
serves: 4
minutes: {prep: 15, cook: 40}
picture: stew red
steps:
- do: نشوّح البصل في الزيت 6 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر.
- do: نضيف الثوم والبهارات والطماطم ونقلب 6 دقائق.
  add: [garlic 4, cumin 2 tsp, coriander 2 tsp, turmeric 0.5 tsp, kashmiri-chili 2 tsp, tomato 3 (مبشورة)]
  timer: 6
  skill: [reduce]
  cue: تتسبك الطماطم.
- do: نضيف البطاطس والبامية والماء والملح ونطهو 18 دقيقة.
  add: [potato 2 (أرباع), okra 100 g, water 3 cup, salt 1.5 tsp]
  timer: 18
  skill: [stew]
  cue: تلين البطاطس.
- do: نضيف التونة والتمر الهندي ونطهو على نار هادئة 10 دقائق، وننثر الكزبرة الخضراء.
  add: [fresh-tuna 600 g (مكعبات), tamarind 20 g (منقوع ومصفى), cilantro 0.25]
  timer: 10
  skill: [simmer]
  cue: تنضج القطع حتى وسطها.
