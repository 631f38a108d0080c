title: حامضة صنعانية
aliases: [حلبة حامضة, حامضة بالفجل, Sanaani Hamida]
about: حلبة مخفوقة بالخل والسكر يُغمس فيها الفجل، وتُفتح بها شهية الصائم في صنعاء.
course: salad
serves: 4
minutes: {prep: 15, wait: 180}
picture: dip cream
steps:
- do: ننقع الحلبة في الماء 3 ساعات ثم نسكب ماءها.
  add: [fenugreek 2 tbsp, water 2 cup]
  wait: 180
  skill: [soak]
- do: نخفقها حتى تبيض ويتضاعف حجمها، ثم نضيف الخل والسكر والملح.
  add: [grape-vinegar 3 tbsp, sugar 2 tbsp, salt 0.25 tsp]
  skill: [whisk]
- do: نقطع الفجل أصابع ونقدمه معها.
  add: [daikon 300 g]
  skill: [chop]
