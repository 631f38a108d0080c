title: برغر دجاج
aliases: [برجر دجاج, برجر فراخ, ساندويتش دجاج, Chicken Burger]
about: أقراص من الدجاج المفروم تُحمَّر في المقلاة بقليل من الزيت.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 15, cook: 14, wait: 20}
picture: sandwich golden
steps:
- do: نخلط الدجاج مع البقسماط والبصل والثوم المجفف والبابريكا والملح والفلفل الأسود حتى يتماسك فقط.
  add: [minced-chicken 500 g, breadcrumb 40 g or gluten-free-breadcrumb, onion 0.5 (مبشور ومعصور), garlic-powder 1 tsp, paprika 1 tsp, salt 0.75 tsp, black-pepper 0.25 tsp]
- do: نشكّله بيدين مبللتين أقراصًا بعدد الأرغفة بسماكة 1.5 سم، ونبرّدها في الثلاجة 20 دقيقة. نغسل أيدينا والأدوات بالصابون قبل لمس الخبز والخضار.
  wait: 20
  skill: [shape-balls]
- do: نحمّر الأقراص في الزيت على نار متوسطة 6 دقائق لكل وجه، دون أن نضغطها.
  add: [vegetable-oil 2 tbsp]
  timer: 6
  skill: [pan-fry]
  cue: يبلغ وسطها 74 درجة ولا أثر للون الوردي فيه.
- do: ندهن الخبز بالمايونيز، ونرتب فيه الخس والقرص الساخن والجبن والطماطم.
  add: [burger-bun 4 or gluten-free-bread 240 g, mayonnaise 3 tbsp or vegan-mayonnaise, lettuce 60 g, cheese-slices 4 optional or vegan-cheese 80 g, tomato 1 (شرائح)]
