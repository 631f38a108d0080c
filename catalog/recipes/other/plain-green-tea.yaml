title: شاي أخضر
aliases: [شاهي أخضر, شاي أخضر سادة, Green Tea]
about: لا يُغلى ولا يطول نقعه، فيبقى صافيًا بلا مرارة.
course: drink
serves: 2
minutes: {prep: 2, cook: 4, wait: 7}
picture: hot-drink green
steps:
- do: نضع الماء على نار عالية نحو 4 دقائق.
  add: [water 500 ml]
  timer: 4
  skill: [boil]
  cue: يبدأ بالغليان.
- do: نبعده عن النار ونتركه مكشوفًا 5 دقائق لتهبط حرارته إلى نحو 80 درجة.
  wait: 5
- do: نسكبه على الشاي الأخضر في إبريق ونغطيه دقيقتين.
  add: [green-tea 2 tsp]
  wait: 2
  skill: [infuse]
  cue: لونه أصفر مخضرّ فاتح.
- do: نصفّيه كله في الأكواب، ونقدمه سادة أو بالعسل والليمون.
  add: [honey 2 tsp optional, lemon 0.5 optional (شرائح)]
