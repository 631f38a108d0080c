title: لدو جوز الهند
aliases: [ناريال لادو, كرات جوز الهند, Coconut Laddu]
about: أسرع حلويات الأعياد الهندية، كرات بيضاء طرية بالهيل.
course: sweet
serves: 6
minutes: {prep: 15, cook: 8, wait: 15}
picture: sweet-bites white ball
steps:
- do: نقلّب جوز الهند في السمن على نار هادئة دقيقتين.
  add: [desiccated-coconut 170 g, ghee 2 tsp or coconut-oil]
  timer: 2
  cue: تفوح رائحته دون أن يتلوّن.
- do: نضيف الحليب المكثف والهيل ونحرّك 5 دقائق.
  add: [condensed-milk 280 g or condensed-coconut-milk, ground-cardamom 0.5 tsp]
  timer: 5
  cue: يتجمع الخليط ويترك المقلاة.
- do: نتركه 15 دقيقة، ثم نكوّره وندحرجه في جوز الهند.
  add: [desiccated-coconut 30 g (للتغليف)]
  wait: 15
  skill: [shape-balls]
