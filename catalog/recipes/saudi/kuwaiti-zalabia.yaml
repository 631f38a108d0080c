title: زلابية كويتية
aliases: [زلابية بالزعفران, زلابيا خليجية, Kuwaiti Zalabia]
about: دوائر رفيعة مشبعة بشيرة الزعفران، تُشترى مع اللقيمات في رمضان.
course: sweet
serves: 8
minutes: {prep: 25, cook: 35, wait: 120}
equipment: [قارورة ضغط]
picture: fried-sweet orange spiral
steps:
- do: نخفق الدقيق والنشا والخميرة والزبادي بالماء، ونتركه ساعتين.
  group: للعجين
  add: [flour 180 g, cornstarch 60 g, yeast 1 tsp, yogurt 80 g or soy-yogurt, water 200 ml]
  wait: 120
  skill: [proof]
- do: نغلي السكر والماء والزعفران والهيل وعصير الليمون 10 دقائق.
  group: للقطر والقلي
  add: [sugar 400 g, water 1 cup, saffron pinch, cardamom 3, lemon-juice 2 tsp]
  timer: 10
  skill: [syrup]
  cue: يثخن.
- do: نعصر العجين حلزونات في زيت على 175 درجة، ونقليها 3 دقائق مع قلبها.
  add: [vegetable-oil]
  timer: 3
  skill: [pipe-fry]
  cue: تقرمش.
- do: نغمسها في القطر الدافئ ونرفعها على شبك.
