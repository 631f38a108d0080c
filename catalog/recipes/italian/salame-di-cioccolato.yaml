title: سلامي الشوكولاتة
aliases: [ليزي كيك إيطالي, رول البسكويت بالشوكولاتة, Chocolate Salami]
about: حلوى بلا فرن تبدو قطع البسكويت في شرائحها كحبيبات الدهن.
course: sweet
serves: 10
minutes: {prep: 15, cook: 4, wait: 240}
picture: sweet-bites dark disc
steps:
- do: نذيب الشوكولاتة والزبدة والسكر مع الحليب على أهدأ نار 4 دقائق.
  add: [dark-chocolate 200 g, butter 100 g or vegan-butter, sugar 50 g, milk 70 ml or oat-milk]
  timer: 4
  skill: [melt]
  cue: يصير الخليط أملس.
- do: حين يفتر نقلّب فيه البسكويت والبندق.
  add: [tea-biscuit 220 g or gluten-free-biscuit (مكسر), hazelnut 60 g optional]
- do: نلفه أسطوانة في ورق الزبدة ونبرّده 4 ساعات، ثم ندحرجه في سكر البودرة ونقطعه.
  add: [baking-paper 1, powdered-sugar 2 tbsp]
  wait: 240
  skill: [set]
