title: ليموناضة بترونية
aliases: [ليموناضة, ليموناضة البترون, Batroun Lemonade]
about: تُفرك فيها قشور الليمون بالسكر فتطلق عطرها، على طريقة مدينة البترون.
course: drink
serves: 6
minutes: {prep: 15, wait: 240}
picture: cold-drink yellow
steps:
- do: نغسل الليمون ونقطّعه أرباعًا، وندعكه بالسكر باليدين حتى يخرج عصيره.
  add: [lemon 7, sugar 230 g]
  skill: [chop]
- do: نتركه مغطى في الثلاجة 4 ساعات.
  wait: 240
  skill: [soak]
- do: نضيف الماء ونحرّك، ثم نعصر القطع ونصفي.
  add: [water 1.25 l]
  skill: [drain]
- do: نضيف ماء الزهر ونقدّمها مع الثلج.
  add: [orange-blossom-water 2 tsp, ice 12]
