title: برياني مليباري
aliases: [برياني تلشيري, برياني كيرلا, Thalassery Biryani]
about: برياني ساحل مليبار، حرارته من الفلفل الأخضر ويُطبخ أرزه بالسمن بدل سلقه.
course: main
serves: 6
minutes: {prep: 50, cook: 85}
picture: rice-platter cream
steps:
- do: نقلي نصف البصل في زيت غزير 10 دقائق، ومعه الكاجو والزبيب في آخرها، ونصفيها.
  add: [onion 6 (شرائح رفيعة), vegetable-oil (للقلي), cashew 40 g optional, raisin 40 g]
  timer: 10
  skill: [deep-fry]
  cue: يصير البصل ذهبيًا مقرمشًا.
- do: ندق الفلفل الأخضر والزنجبيل والثوم، ونقلّبها مع باقي البصل والطماطم في قليل من زيت القلي 15 دقيقة.
  add: [green-chili 8, ginger 40 g, garlic 10, tomato 3 (مقطعة)]
  timer: 15
  skill: [pound, bhuna]
  cue: تذوب الخضار ويظهر الزيت.
- do: نضيف الدجاج والزبادي والبهارات والنعناع والكزبرة الخضراء والملح، ونغطي على نار هادئة 25 دقيقة.
  add: [chicken-pieces 1.1 kg, yogurt 120 g or coconut-yogurt, garam-masala 1 tbsp, fennel-seed 2 tsp (مطحونة), turmeric 0.5 tsp, mint 20 g, cilantro 30 g, salt 2 tsp]
  timer: 25
  skill: [braise]
  cue: لا أثر للون الوردي عند العظم.
- do: نقلّب الأرز المغسول في السمن مع الهيل والقرنفل، ثم نصب الماء المغلي مع الملح ونغطي على نار هادئة 12 دقيقة.
  group: للأرز
  add: [basmati-rice 550 g, ghee 4 tbsp or coconut-oil, cardamom 5, clove 5, water 950 ml, salt 1.75 tsp]
  timer: 12
  skill: [absorb-rice]
  cue: يتشرب الماء.
- do: نضع الأرز فوق الدجاج طبقتين بينهما البصل المقلي، ونرش ماء الورد ونحكم الغطاء على أهدأ نار 18 دقيقة.
  add: [rose-water 2 tsp]
  timer: 18
  skill: [layer, dum]
  cue: يصعد البخار من وسط الأرز.
