title: سلطة بانزانيلا
aliases: [فتوش إيطالي, سلطة الخبز التوسكانية, Panzanella]
about: يُبلل خبزها اليابس ويُفتت في توسكانا ولا يُحمّص.
course: salad
serves: 4
minutes: {prep: 15, wait: 40}
picture: salad red
steps:
- do: ننقع الخبز في الماء 10 دقائق، وننقع البصل خلالها في الخل.
  add: [country-bread 280 g or gluten-free-bread (يابس), water 300 ml, red-onion 1 (شرائح), grape-vinegar 3 tbsp]
  wait: 10
  skill: [soak]
- do: نعصر الخبز ونفتته، ونخلطه بالبصل وخله والطماطم والخيار والريحان وزيت الزيتون والملح.
  add: [tomato 4 (مقطعة), cucumber 2 (شرائح), basil 15 g, olive-oil 5 tbsp, salt 0.75 tsp]
  skill: [dress]
- do: نبرّدها 30 دقيقة قبل التقديم.
  wait: 30
