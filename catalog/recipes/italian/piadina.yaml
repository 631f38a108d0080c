title: خبز البيادينا
aliases: [بيادينا رومانيولا, Piadina]
about: خبز صاج من رومانيا الإيطالية، يُعجن على ساحلها بزيت الزيتون.
course: bread
serves: 6
minutes: {prep: 25, cook: 25, wait: 30}
equipment: [نشّابة, مقلاة ثقيلة]
picture: flatbread cream
steps:
- do: نعجن الدقيق والماء وزيت الزيتون والملح والبيكربونات حتى تنعم العجينة.
  add: [flour 500 g, water 250 ml, olive-oil 70 ml, salt 1.5 tsp, baking-soda 0.5 tsp]
  skill: [knead]
- do: نقسمها كرة لكل شخص ونغطيها 30 دقيقة، ثم نفردها بسمك 2 مم.
  wait: 30
  skill: [roll-dough]
- do: نخبزها في مقلاة جافة ساخنة دقيقتين لكل وجه، ونثقب الفقاعات بشوكة، ونلفها بقماش.
  timer: 2
  skill: [griddle]
  cue: تتبقع بالبني وتبقى لينة.
