title: محمر بحريني
aliases: [محمر, برنيوش, عيش محمر, Muhammar]
about: أرز حلو بالدبس كان زاد غواصي اللؤلؤ، ويُؤكل مع السمك المقلي.
course: side
serves: 4
minutes: {prep: 10, cook: 40, wait: 20}
picture: rice-bowl brown
steps:
- do: نغسل الأرز وننقعه 20 دقيقة.
  add: [basmati-rice 400 g]
  wait: 20
  skill: [soak]
- do: نسلقه في ماء مغلي وفير مع الملح 7 دقائق ونصفيه.
  add: [water, salt 2 tsp]
  timer: 7
  skill: [boil]
  cue: يبقى قلب الحبة صلبًا.
- do: نقلبه برفق مع الدبس والهيل والقرنفل.
  add: [date-molasses 140 g, cardamom 4, clove 3]
- do: نضعه في القدر فوق السمن ونرش الزعفران وماء الورد، ونغطيه على أهدأ نار 25 دقيقة.
  add: [ghee 3 tbsp or vegetable-oil, saffron pinch, rose-water 2 tbsp]
  timer: 25
  skill: [dum]
  cue: ينضج ويتشرب الدبس.
