title: الياقوت الأحمر التايلندي
aliases: [تاب تيم كروب, Tub Tim Krob]
about: مكعبات مقرمشة في غلاف شفاف تشبه حب الرمان، تؤكل مع الثلج.
course: sweet
serves: 4
minutes: {prep: 20, cook: 7, wait: 15}
picture: pudding pink
steps:
- do: نقطع كستناء الماء مكعبات صغيرة وننقعها في شراب الورد 15 دقيقة.
  add: [water-chestnut 220 g (معلبة), rose-syrup 4 tbsp]
  wait: 15
- do: نسخّن حليب جوز الهند والسكر والملح 3 دقائق ونتركه يبرد.
  add: [coconut-milk 350 ml, sugar 60 g, salt pinch]
  timer: 3
  cue: يذوب السكر.
- do: نصفي المكعبات ونغلفها بنشا التابيوكا، ونسلقها 3 دقائق وننقلها إلى ماء بارد.
  add: [tapioca-starch 100 g]
  timer: 3
  skill: [boil]
  cue: تطفو ويشف غلافها.
- do: نقدمها في حليب جوز الهند مع الثلج.
  add: [ice 12]
