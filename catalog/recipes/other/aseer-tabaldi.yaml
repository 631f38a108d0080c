title: عصير تبلدي
aliases: [قنقليز, عصير قنقليس, Baobab Juice]
about: شراب حامض من لب ثمر التبلدي، شجرة كردفان التي يُخزن الماء في جذعها.
course: drink
serves: 6
minutes: {prep: 10, wait: 240}
picture: cold-drink cream
steps:
- do: نشطف التبلدي وننقعه في الماء في الثلاجة 4 ساعات.
  add: [baobab 200 g, water 1.5 l]
  wait: 240
  skill: [soak]
- do: نفركه حتى ينفصل اللب عن البذور، ونصفيه.
- do: نذيب فيه السكر ونقدّمه بالثلج.
  add: [sugar 130 g, ice]
