title: سوشي كاليفورنيا رول
aliases: [سوشي, كاليفورنيا ماكي, California Roll]
about: لفافة مقلوبة أرزها في الخارج، وليس فيها سمك نيء.
course: main
serves: 4
minutes: {prep: 40, cook: 15, wait: 20}
equipment: [حصيرة سوشي]
picture: sushi white
steps:
- do: نغسل الأرز ونغليه في الماء، ثم نطهوه مغطى على أهدأ نار 15 دقيقة.
  add: [sushi-rice 320 g, water 400 ml]
  timer: 15
  skill: [absorb-rice]
  cue: يجف الماء ويطرى الحب.
- do: نتركه يهدأ قليلًا، ثم نقلّبه بالخل والسكر والملح ونفرده 20 دقيقة.
  add: [rice-vinegar 4 tbsp, sugar 1.5 tbsp, salt 1 tsp]
  wait: 20
- do: نقص النوري أنصافًا، ونغطي كل نصف بالأرز بيد مبللة ونرش السمسم، ونقلبه على حصيرة مكسوة بنايلون التغليف.
  add: [nori 3, sesame 2 tbsp optional, cling-film 1]
- do: نصف السوريمي والمايونيز والأفوكادو والخيار، ونلف مع ضغط متساو.
  add: [surimi 180 g, mayonnaise 2 tbsp optional, avocado 1 (شرائح طولية), cucumber 1 (عيدان)]
  skill: [roll-sushi]
- do: نقطعها بسكين مبللة ونقدمها مع صلصة الصويا.
  add: [soy-sauce 3 tbsp optional]
