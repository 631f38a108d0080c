title: ميدو فادا
aliases: [حلقات العدس المقلية, وادا, Medu Vada]
about: حلقات مالحة من عدس الأوراد، مقرمشة من الخارج وهشة من الداخل.
course: breakfast
serves: 4
minutes: {prep: 30, cook: 20, wait: 240}
equipment: [خلاط]
picture: fritters golden ring
steps:
- do: ننقع العدس 4 ساعات ونصفيه جيدًا.
  add: [urad-dal 220 g]
  wait: 240
  skill: [soak]
- do: نطحنه مع الماء البارد شيئًا فشيئًا، ونخفقه باليد حتى يخف ويبقى ثخينًا.
  add: [water 90 ml]
  skill: [blend, whisk]
- do: نضيف دقيق الأرز والفلفل الأسود والزنجبيل وورق الكاري والملح.
  add: [rice-flour 1.5 tbsp, black-peppercorn 1 tsp (مجروش), ginger 10 g (مفروم), curry-leaf 10 (مفروم), salt 1 tsp]
- do: نأخذ كرة بيد رطبة ونثقبها بالإبهام، ونزلقها بحذر في زيت غزير على 170 درجة، ونقلي 6 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 6
  skill: [deep-fry]
  cue: تصير الحلقة ذهبية وعجينها ناضج من الداخل.
