title: برغر لحم
aliases: [برجر, همبرجر, تشيز برجر, Beef Burger]
about: لحم خُمسه دهن لا يُعجن ولا يُخلط بشيء، ويُملّح لحظة طهيه.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 15, cook: 12}
picture: sandwich brown
steps:
- do: نشكّل اللحم برفق أقراصًا أعرض من الخبز، ونضغط وسطها بالإبهام.
  add: [minced-beef 600 g (بدهنه)]
- do: نرشها بالملح والفلفل الأسود، ونحمّرها في الزيت على نار عالية 4 دقائق لكل وجه، ونضع الجبن بعد قلبها.
  add: [salt 1 tsp, black-pepper 0.5 tsp, vegetable-oil 1 tbsp, cheddar 80 g (شرائح) optional]
  timer: 4
  skill: [pan-fry]
  cue: لا أثر للون الوردي في وسطها.
- do: نحمّص الخبز في المقلاة دقيقة.
  add: [burger-bun 4 or gluten-free-bread 8]
  timer: 1
  cue: يتلون وجهه.
- do: ندهنه بالمايونيز والكاتشب، ونرصّ الخس واللحم والطماطم والبصل والمخلل.
  add: [mayonnaise 2 tbsp optional, ketchup 2 tbsp, lettuce 0.25, tomato 1 (شرائح), onion 0.5 (حلقات), pickled-cucumber 2]
