title: أرز معمر
aliases: [رز معمر, معمر فلاحي, Roz Meammar]
about: أرز الفلاحين في الدلتا، يُخبز بالحليب والقشطة في برام الفخار حتى تتكون له قشرة.
course: side
labels: [classic, guests]
serves: 6
minutes: {prep: 10, cook: 55, wait: 15}
equipment: [فرن, برام فخار]
picture: tray-bake golden
steps:
- do: نغسل الأرز وننقعه 15 دقيقة ثم نصفيه.
  add: [short-grain-rice 2 cup]
  wait: 15
  skill: [soak]
- do: ندهن البرام بالسمن، ونقلّب فيه الأرز مع الملح والفلفل الأسود.
  add: [ghee 2 tbsp or vegetable-oil, salt 1.5 tsp, black-pepper 0.25 tsp]
- do: نصب الحليب الدافئ، ونوزع القشطة على الوجه دون تقليب.
  add: [milk 4.5 cup, qishta 150 g or whipping-cream]
- do: نخبزه مكشوفًا في فرن مسخّن مسبقًا على 190 درجة 55 دقيقة، ونقدّمه في برامه.
  timer: 55
  skill: [bake]
  cue: يتشرب الأرز الحليب وتتكون قشرة بنية.
