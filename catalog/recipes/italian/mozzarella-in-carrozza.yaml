title: موزاريلا إن كاروتسا
aliases: [توست الموزاريلا المقلي, Mozzarella in Carrozza]
about: شطيرة مقلية من كامبانيا، معنى اسمها موزاريلا في العربة.
course: side
serves: 4
minutes: {prep: 15, cook: 12}
picture: sandwich golden triangle
steps:
- do: نضع الموزاريلا بين شرائح التوست بعيدًا عن الأطراف، ونضغطها ونقطعها مثلثات.
  add: [mozzarella 250 g (شرائح), toast 8 or gluten-free-bread (بلا حواف)]
- do: نخفق البيض بالحليب والملح. نمرر المثلثات في الدقيق ثم البيض ثم البقسماط، ونغلف الحواف جيدًا.
  add: [egg 3, milk 3 tbsp, salt 0.25 tsp, flour 50 g or rice-flour, breadcrumb 120 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليها في زيت حرارته 175 درجة دقيقتين لكل وجه.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: تصير ذهبية ويلين قلبها.
