title: بان سيو
aliases: [كريب فيتنامي, Banh Xeo]
about: رقاقة صفراء من الكركم لا من البيض، واسمها صوت أزيزها في المقلاة.
course: main
serves: 4
minutes: {prep: 25, cook: 36, wait: 30}
picture: pancakes yellow crescent
steps:
- do: نخفق دقيق الأرز والكركم والملح وحليب جوز الهند والماء والبصل الأخضر، ونتركه 30 دقيقة.
  add: [rice-flour 200 g, turmeric 1 tsp, salt 0.75 tsp, coconut-milk 120 ml, water 380 ml, green-onion 2]
  wait: 30
- do: لكل رقاقة نشوّح بعض الروبيان والبصل في قليل من الزيت في مقلاة غير لاصقة على نار فوق المتوسطة دقيقة.
  add: [shrimp 300 g or mushroom, onion 1 (شرائح), vegetable-oil 5 tbsp]
  timer: 1
  cue: يبدأ لونه يتغير.
- do: نصب مغرفة وندير المقلاة لتنتشر رقيقة، ونضع براعم الماش ونغطيها دقيقتين.
  add: [bean-sprout 200 g optional]
  timer: 2
  skill: [thin-batter]
  cue: تذبل البراعم وينضج الروبيان.
- do: نكشفها 3 دقائق ثم نطويها، ونقدمها مع الخس والنعناع.
  add: [lettuce 1, mint 0.5]
  timer: 3
  cue: تتقرمش وتنفصل حوافها.
