title: شراب باندونغ بالورد
aliases: [حليب الورد الماليزي, Sirap Bandung]
about: شراب وردي يملأ أسواق رمضان وأعراس الملايو.
course: drink
serves: 4
minutes: {prep: 5}
picture: cold-drink pink
steps:
- do: نذيب شراب الورد في الماء البارد.
  add: [rose-syrup 7 tbsp, water 650 ml]
- do: نضيف الحليب المبخر ونحرّك، ونصبه على الثلج.
  add: [evaporated-milk 200 ml or coconut-milk, ice 16]
