title: نيمبو باني
aliases: [ليموناضة هندية, شيكنجي, Nimbu Pani]
about: ليموناضة حلوة مالحة، تُشرب في حر الصيف الهندي.
course: drink
serves: 4
minutes: {prep: 8}
picture: cold-drink yellow
steps:
- do: نذيب السكر والملح الأسود في عصير الليمون مع الكمون.
  add: [sugar 5 tbsp, black-salt 0.5 tsp, lime-juice 100 ml, cumin 0.5 tsp (محمص)]
- do: نضيف الماء البارد ونحرّك، ونصبه على الثلج والنعناع.
  add: [water 900 ml, ice 12, mint 5 g]
