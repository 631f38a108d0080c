title: كريم كراميل
aliases: [كريم كرميل, فلان, Creme Caramel]
about: يُخبز في حمام مائي فوق سكر مكرمل يصير صلصته حين يُقلب.
course: sweet
labels: [classic, ramadan, kids]
serves: 6
minutes: {prep: 15, cook: 55, wait: 300}
equipment: [فرن, قوالب فردية]
picture: pudding golden dome
steps:
- do: نغلي السكر والماء على نار متوسطة دون تحريك نحو 9 دقائق، ونصبه بحذر في القوالب.
  add: [sugar 130 g, water 3 tbsp]
  timer: 9
  skill: [caramel]
  cue: يصير بلون الكهرمان.
- do: نحرّك البيض والسكر والفانيليا دون رغوة، ونضيف الحليب الدافئ، ونصفيه في القوالب.
  add: [egg 4, sugar 80 g, vanilla 2 tsp, milk 550 ml or coconut-milk]
- do: نضع القوالب في صينية فيها ماء ساخن يبلغ نصفها، ونخبزها في فرن مسخّن على 160 درجة 45 دقيقة.
  timer: 45
  skill: [water-bath]
  cue: تتماسك مع رجّة خفيفة في الوسط.
- do: نبرّدها 5 ساعات، ونمرر سكينًا حولها ونقلبها.
  wait: 300
