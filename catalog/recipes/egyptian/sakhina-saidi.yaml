title: سخينة صعيدية
aliases: [سخينة البصل, Saidi Sakhina]
about: إدام من قنا والأقصر، بصل كثير يُطبخ في المرق ثم يُفرك ويُغمس بالعيش الشمسي.
course: main
serves: 4
minutes: {prep: 15, cook: 55}
picture: stew orange
steps:
- do: نقلّب البصل في السمن على نار متوسطة 15 دقيقة.
  add: [onion 1 kg (شرائح), ghee 3 tbsp or vegetable-oil]
  timer: 15
  skill: [saute]
  cue: يذبل ويصفرّ.
- do: نضيف الطماطم والمرق والملح والفلفل الأسود والكمون، ونتركه على نار هادئة 35 دقيقة.
  add: [tomato 3 (مبشورة), chicken-stock 2.5 cup, salt 1.25 tsp, black-pepper 0.5 tsp, cumin 0.5 tsp]
  timer: 35
  skill: [simmer]
  cue: يذوب البصل.
- do: نفركه بالمفراك أو بالمضرب، ونغليه 5 دقائق.
  timer: 5
  skill: [mash]
  cue: يصير ثخينًا متجانسًا.
