title: حلاوة السميد التركية
aliases: [إرميك حلوى, ارميك حلواسي, Irmik Helvasi]
about: سميد يُحمّص طويلًا مع الصنوبر ويُسقى بالحليب، ويُوزّع في تركيا في الليالي المباركة.
course: sweet
serves: 6
minutes: {prep: 5, cook: 25, wait: 15}
picture: pudding golden dome
steps:
- do: نحمّص السميد والصنوبر في الزبدة على نار هادئة 18 دقيقة مع التحريك.
  add: [semolina 200 g, pine-nut 25 g optional, butter 100 g or vegan-butter]
  timer: 18
  skill: [toast]
  cue: يصير بلون القرفة الفاتح.
- do: نذيب السكر في الحليب الساخن ونصبه بحذر، ونحرّك 5 دقائق.
  add: [sugar 180 g, milk 500 ml or water]
  timer: 5
  cue: يتشرب السائل كله.
- do: نغطيه 15 دقيقة، ثم نفككه ونقولبه في فنجان ونرش القرفة.
  add: [cinnamon 0.5 tsp]
  wait: 15
