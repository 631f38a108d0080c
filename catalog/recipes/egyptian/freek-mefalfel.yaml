title: فريك مفلفل بالكبد
aliases: [فريك صعيدي بالكبد والقوانص, Egyptian Freekeh with Livers]
about: يحل محل الأرز بجانب البط والحمام على موائد الصعيد.
course: side
serves: 5
minutes: {prep: 15, cook: 48, wait: 30}
picture: rice-bowl green
steps:
- do: ننقّي الفريك من الحصى ونغسله، وننقعه 30 دقيقة.
  add: [freekeh 2 cup]
  wait: 30
  skill: [soak]
- do: نشوّح البصل والكبدة في السمن 10 دقائق.
  add: [onion 2 (مفروم), chicken-liver 200 g (مقطعة), ghee 3 tbsp or vegetable-oil]
  timer: 10
  skill: [saute]
  cue: لا أثر للون الوردي.
- do: نضيف الفريك المصفى والمرق والملح والبهارات، ونغطيه على نار هادئة 35 دقيقة.
  add: [chicken-stock 3.5 cup, salt 1.5 tsp, black-pepper 1 tsp, cinnamon 0.25 tsp]
  timer: 35
  skill: [absorb-rice]
  cue: تلين الحبة ويجف المرق.
