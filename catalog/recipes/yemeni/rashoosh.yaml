title: خبز رشوش
aliases: [رشوش, رشوش يمني, Rashoosh]
about: رغيف تنور واسع رقيق يُرش بالسمن وحبة البركة، ويكفي الواحد منه اثنين.
course: bread
serves: 4
minutes: {prep: 30, cook: 16, wait: 75}
equipment: [فرن, حجر خبز]
picture: flatbread golden disc
steps:
- do: نعجن الدقيق والخميرة والملح بالماء عجينة طرية جدًا، ونغطيها ساعة.
  add: [flour 500 g, yeast 1 tsp, salt 1.5 tsp, water 350 ml]
  wait: 60
  skill: [knead, proof]
- do: نقسمها كرات ونريحها 15 دقيقة.
  wait: 15
- do: نمط كل كرة على ظهر اليدين حتى تتسع وترق، وننثر حبة البركة.
  add: [nigella 2 tsp]
  skill: [stretch-dough]
- do: نخبزها على حجر محمّى في فرن على 270 درجة 4 دقائق، وندهنها بالسمن فور خروجها.
  add: [ghee 3 tbsp or olive-oil]
  timer: 4
  skill: [bake]
  cue: تنتفخ فقاعاتها وتتبقع.
