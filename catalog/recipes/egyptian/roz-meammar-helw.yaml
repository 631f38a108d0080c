title: أرز معمر حلو
aliases: [رز معمر بالسكر, Sweet Roz Meammar]
about: برام الريف المحلّى، يُخبز على نار أهدأ حتى يتكرمل حليبه.
course: sweet
serves: 6
minutes: {prep: 8, cook: 75, wait: 20}
equipment: [فرن, برام]
picture: pudding brown
steps:
- do: نغسل الأرز وننقعه 20 دقيقة ونصفيه.
  add: [short-grain-rice 1 cup]
  wait: 20
  skill: [soak]
- do: نذيب السكر والفانيليا في الحليب، ونصبه على الأرز في برام مدهون بالسمن، ونوزع القشطة.
  add: [sugar 150 g, vanilla 1 tsp, milk 5 cup, ghee 1 tbsp, qishta 120 g]
- do: نخبزه في فرن مسخّن مسبقًا على 170 درجة 75 دقيقة دون تقليب.
  timer: 75
  skill: [bake]
  cue: تتكون قشرة بنية وتحتها أرز طري.
