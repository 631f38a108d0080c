title: كركديه أسواني
aliases: [كركديه, عناب, Aswan Karkadeh]
about: يُنقع في أسوان على البارد ولا يُغلى، فيبقى لونه ياقوتيًا.
course: drink
labels: [classic, ramadan]
serves: 6
minutes: {prep: 5, wait: 480}
picture: cold-drink red
steps:
- do: نشطف الكركديه سريعًا من الغبار.
  add: [hibiscus 60 g]
- do: ننقعه في الماء في الثلاجة 8 ساعات.
  add: [water 1.5 l]
  wait: 480
  skill: [soak]
- do: نصفيه ونذيب فيه السكر، ونقدّمه مع الثلج.
  add: [sugar 130 g, ice optional]
