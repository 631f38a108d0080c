title: خبز خمير إماراتي
aliases: [خمير إماراتي, Emirati Khameer]
about: خبز منتفخ يُحلّى بماء التمر ويُعطَّر بالشمر والزعفران.
course: bread
serves: 6
minutes: {prep: 25, cook: 20, wait: 105}
equipment: [فرن]
picture: flatbread golden disc
steps:
- do: ننقع التمر في الماء الدافئ 15 دقيقة، ثم نمرسه ونصفيه.
  add: [date 80 g, water 320 ml]
  wait: 15
  skill: [soak]
- do: نعجن به الدقيق والحليب البودرة والخميرة والشمر والهيل والزعفران والملح، ونغطيه 90 دقيقة.
  add: [flour 450 g, milk-powder 3 tbsp optional, yeast 2 tsp, fennel-seed 1 tsp, ground-cardamom 0.5 tsp, saffron pinch, salt 0.75 tsp]
  wait: 90
  skill: [knead, proof]
- do: نفرده أقراصًا بسمك نصف سنتيمتر، وندهنها بالبيض وننثر السمسم.
  add: [egg 1 optional, sesame 1 tbsp or nigella]
  skill: [roll-dough]
- do: نخبزها على صينية محمّاة على 250 درجة 5 دقائق.
  timer: 5
  skill: [bake]
  cue: تنتفخ وتصير ذهبية.
