title: بيتزا مارغريتا
aliases: [بيتزا مارجريتا, بيتزا بالجبن, Pizza Margherita]
about: بيتزا نابولي بألوان العلم الإيطالي، تحمل اسم الملكة مارغريتا.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 35, cook: 30, wait: 360}
equipment: [فرن, حجر بيتزا أو صينية ثقيلة]
picture: pizza red
steps:
- do: نعجن الدقيق والماء والخميرة والملح حتى تصير العجينة ملساء مطاطة، ونغطيها 4 ساعات.
  group: للعجين
  add: [bread-flour 500 g, water 320 ml, yeast 0.5 tsp, salt 2 tsp]
  wait: 240
  skill: [knead, proof]
- do: نقسمها كرة لكل شخص ونغطيها ساعتين، وفي آخرهما نسخن الفرن والحجر على 275 درجة أو أعلى ما يبلغ.
  wait: 120
- do: نهرس الطماطم مع الملح. نضغط كل كرة من وسطها إلى الخارج قرصًا قطره 26 سم بحافة سميكة، ونوزع الطماطم والموزاريلا.
  group: للوجه
  add: [canned-tomato 350 g, salt 0.5 tsp, fresh-mozzarella 300 g or vegan-cheese (مصفاة جيدًا)]
  skill: [shape-dough]
- do: نخبز كل قرص على الحجر 7 دقائق، ثم نضيف الريحان وزيت الزيتون.
  add: [basil 10 g, olive-oil 2 tbsp]
  timer: 7
  skill: [bake]
  cue: تنتفخ الحافة وتتبقع.
