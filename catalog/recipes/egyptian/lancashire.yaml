title: لانكشير
aliases: [لانكشاير, بسكويت لانكشير, لنكشير بالمربى, Egyptian Lancashire Biscuits]
about: من صنوف علبة العيد في مصر، أصابع هشّة بالنشا تذوب في الفم، وتُلصق بالمربى.
course: sweet
labels: [eid]
serves: 12
minutes: {prep: 30, cook: 28, wait: 30}
equipment: [فرن, مضرب كهربائي, كيس حلواني]
picture: biscuits cream finger
steps:
- do: نخفق الزبدة والسكر البودرة حتى يخفّا ويبيضّا، ثم نخفق معهما البيض والفانيليا.
  add: [butter 200 g or vegan-butter (طرية), powdered-sugar 100 g, egg 1, vanilla 1 tsp]
  skill: [cream-butter]
- do: ننخل النشا والدقيق والملح فوقها، ونجمعها بأطراف الأصابع عجينة لينة.
  add: [cornstarch 130 g, flour 190 g or gluten-free-flour, salt pinch]
- do: نضغطها من الكيس بقمع مشرشر أصابع قصيرة متباعدة على صينيتين باردتين.
- do: نخبز كل صينية في فرن مسخّن على 170 درجة 14 دقيقة.
  timer: 14
  skill: [bake]
  cue: يتلوّن قاعها تلوّنًا خفيفًا ويظل ظهرها أبيض.
- do: نبرّدها 30 دقيقة، ثم نلصق كل إصبعين بمربى المشمش ونغمس أطرافهما في جوز الهند.
  add: [apricot-jam 100 g, desiccated-coconut 30 g optional]
  wait: 30
