title: غريبة مصرية
aliases: [غريبة العيد بالسمن البلدي, Egyptian Ghorayeba]
about: سمن وسكر ودقيق فقط، تُخبز دون أن تتلون وتذوب في الفم.
course: sweet
labels: [classic, eid]
serves: 10
minutes: {prep: 30, cook: 13, wait: 90}
equipment: [فرن, خفاقة]
picture: biscuits cream dome
steps:
- do: نخفق السمن المتماسك مع السكر البودرة حتى يبيضّ ويخف.
  add: [ghee 200 g or vegan-butter 220 g, powdered-sugar 85 g]
  skill: [cream-butter]
- do: نضيف الدقيق بالتدريج حتى يتجمع عجين ناعم، ونبرّده 30 دقيقة.
  add: [flour 320 g]
  wait: 30
- do: نكوّره صغيرًا، ونضغط في وسط كل كرة حبة من الفستق.
  add: [pistachio 25 g optional]
  skill: [shape-balls]
- do: نخبزها في فرن مسخّن مسبقًا على 160 درجة 13 دقيقة.
  timer: 13
  skill: [bake]
  cue: يجف وجهها وتبقى بيضاء.
- do: نتركها في الصينية ساعة دون لمس.
  wait: 60
