title: شاي حضرمي
aliases: [شاي بخاري, شاهي حضرمي, Hadrami Tea]
about: شاي مركّز ينضج على بخار السماور، ويُخفَّف لكل ضيف في فنجان صغير.
course: drink
serves: 6
minutes: {prep: 5, cook: 20}
equipment: [سماور أو إبريقان]
picture: hot-drink red
steps:
- do: نشطف الشاي ونضعه في الإبريق الصغير مع الماء المغلي.
  add: [tea 2 tbsp, water 1.5 cup]
- do: نضعه فوق إبريق كبير يغلي فيه الماء، ونتركه على البخار 20 دقيقة.
  add: [water 1 l]
  timer: 20
  skill: [infuse]
  cue: يصير أحمر داكنًا.
- do: نضع السكر في الفناجين ونصب قليلًا من الشاي، ونكمل بالماء المغلي.
  add: [sugar 2 tbsp]
