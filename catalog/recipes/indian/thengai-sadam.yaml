title: أرز جوز الهند التاميلي
aliases: [ثينغاي سادام, South Indian Coconut Rice]
about: أرز أبيض يُقلّب مع جوز الهند الطازج المبشور، من أطباق الأعياد في تاميل نادو.
course: side
serves: 4
minutes: {prep: 10, cook: 12}
picture: rice-bowl white
steps:
- do: نقلي بذور الخردل وعدس الأوراد والكاجو والفلفل المجفف وورق الكاري في زيت جوز الهند 3 دقائق.
  add: [mustard-seed 1 tsp, urad-dal 2 tsp, cashew 30 g optional, dried-chili 2, curry-leaf 12, coconut-oil 2 tbsp]
  timer: 3
  skill: [tasha]
  cue: يصير العدس ذهبيًا.
- do: نضيف جوز الهند ونقلّب على نار هادئة 3 دقائق.
  add: [coconut 130 g (مبشور)]
  timer: 3
  cue: تفوح رائحته ويبقى أبيض.
- do: نضيف الأرز المطبوخ والملح ونقلّب برفق 5 دقائق.
  add: [cooked-rice 650 g, salt 1 tsp]
  timer: 5
  cue: يتصاعد البخار من الأرز كله.
