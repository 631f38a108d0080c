title: شوربة البصل الفرنسية
aliases: [شوربة بصل, حساء البصل بالجبن, French Onion Soup]
about: لونها وحلاوتها من بصل يُطبخ على مهل حتى يسمرّ.
course: soup
serves: 4
minutes: {prep: 15, cook: 75}
equipment: [فرن, زبديات للفرن]
picture: soup brown
steps:
- do: نطبخ البصل في الزبدة مكشوفًا على نار دون المتوسطة 50 دقيقة مع التقليب.
  add: [onion 900 g (شرائح), butter 50 g or olive-oil]
  timer: 50
  skill: [caramelise-onions]
  cue: يصير بنيًا غامقًا طريًا.
- do: نضيف الخل والمرق والزعتر والملح ونطبخها 20 دقيقة.
  add: [balsamic-vinegar 1 tbsp, meat-stock 1.25 l, dried-thyme 0.5 tsp, salt 1.25 tsp]
  timer: 20
  cue: يغمق المرق.
- do: نغرفها ونغطيها بالخبز المحمص والجبن، ونضعها تحت الشواية 4 دقائق.
  add: [baguette 120 g or gluten-free-bread, emmental 140 g or vegan-cheese]
  timer: 4
  skill: [broil]
  cue: يذوب الجبن ويتحمر.
