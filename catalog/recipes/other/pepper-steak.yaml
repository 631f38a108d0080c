title: ستيك بصلصة الفلفل
aliases: [ستيك لحم, بيبر ستيك, Pepper Steak]
about: ستيك على الطريقة الفرنسية، تُصنع صلصته مما يعلق في المقلاة.
course: main
serves: 2
minutes: {prep: 10, cook: 12, wait: 5}
picture: grill brown
steps:
- do: نجفف اللحم ونكبس عليه الملح والفلفل المجروش.
  add: [beef-tenderloin 400 g (قطع بسمك الإبهام), salt 0.75 tsp, black-peppercorn 2 tsp]
- do: نحمّره في الزيت في مقلاة شديدة الحرارة 3 دقائق لكل وجه.
  add: [vegetable-oil 1 tbsp]
  timer: 3
  skill: [sear]
  cue: تتكون قشرة بنية ويبلغ وسطه 63 درجة.
- do: نتركه يرتاح 5 دقائق.
  wait: 5
- do: نقلّب البصل في المقلاة مع الزبدة، ونضيف المرق والكريمة ونغليها 5 دقائق ثم نصبها عليه.
  add: [shallot 1, butter 15 g or olive-oil, meat-stock 120 ml, cooking-cream 100 ml or oat-cream or coconut-cream]
  timer: 5
  cue: تغلّف الملعقة.
