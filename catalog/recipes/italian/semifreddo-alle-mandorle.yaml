title: سيميفريدو باللوز المكرمل
aliases: [بارفيه اللوز الصقلي, Almond Semifreddo]
about: معناه نصف البارد، ويبقى طريًا في المجمّد دون آلة.
course: sweet
serves: 8
minutes: {prep: 35, cook: 16, wait: 480}
equipment: [مضرب كهربائي, ميزان حرارة للسكر]
picture: ice-cream cream square
steps:
- do: نذيب السكر على نار متوسطة 8 دقائق، ونقلّب فيه اللوز ونصبه على ورق الزبدة، ونجرشه حين يتصلب.
  add: [sugar 100 g, almond 130 g (محمص), baking-paper 1]
  timer: 8
  skill: [caramel]
  cue: يصير السكر بلون العنبر.
- do: نغلي السكر والماء حتى 121 درجة، ونصبه خيطًا على الصفار ونحن نخفق، ونواصل حتى يبرد.
  add: [sugar 110 g, water 40 ml, egg-yolk 5 (مبستر إن توفر)]
  skill: [sugar-stages]
  cue: يفتح لونه ويتضاعف.
- do: نخفق الكريمة خفقًا لينًا، ونقلّبها فيه مع معظم اللوز.
  add: [whipping-cream 450 ml (باردة)]
  skill: [whip-cream, fold]
- do: نجمّده في قالب مبطن بورق الزبدة 8 ساعات، ثم نقلبه وننثر بقية اللوز.
  add: [baking-paper 1]
  wait: 480
