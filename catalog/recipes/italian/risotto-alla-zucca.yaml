title: ريزوتو بالقرع العسلي
aliases: [ريزوتو اليقطين, Pumpkin Risotto]
about: طبق الخريف في سهل نهر البو، يذوب فيه القرع حتى يصبغ الأرز.
course: main
serves: 4
minutes: {prep: 15, cook: 40}
picture: rice-bowl orange
steps:
- do: نطهو البصل والقرع والمريمية والملح في زيت الزيتون مغطاة على نار هادئة 15 دقيقة.
  add: [onion 1 (مفروم), pumpkin 500 g (مكعبات صغيرة), fresh-sage 4, salt 1.25 tsp, olive-oil 3 tbsp]
  timer: 15
  cue: ينهرس القرع بالملعقة.
- do: نضيف الأرز ونقلّبه على نار متوسطة دقيقتين.
  add: [arborio-rice 300 g]
  timer: 2
  cue: تسخن الحبات وتلمع.
- do: نضيف المرق الساخن مغرفة مغرفة مع التحريك 18 دقيقة.
  add: [vegetable-stock 1 l]
  timer: 18
  skill: [risotto]
  cue: تلين الحبة ويذوب القرع.
- do: نطفئ النار ونقلّب الزبدة والبارميزان وجوزة الطيب.
  add: [butter 40 g or olive-oil 2 tbsp, parmesan 60 g optional, nutmeg pinch]
