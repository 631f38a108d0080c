title: برغل بالشعيرية
aliases: [برغل مفلفل, Bulgur with Vermicelli]
about: كان طعام القرى السورية اليومي قبل أن يشيع الأرز.
course: side
serves: 4
minutes: {prep: 5, cook: 22, wait: 10}
picture: rice-bowl golden
steps:
- do: نحمّص الشعيرية في السمن 3 دقائق.
  add: [vermicelli 60 g, ghee 3 tbsp or olive-oil]
  timer: 3
  skill: [toast]
  cue: تصير ذهبية.
- do: نضيف البرغل ونقلّبه دقيقتين.
  add: [bulgur 340 g]
  timer: 2
  cue: يلمع وتفوح رائحته.
- do: نضيف الماء المغلي والملح، ونطهو مغطى على نار هادئة 15 دقيقة.
  add: [water 3.25 cup, salt 1.25 tsp]
  timer: 15
  skill: [simmer]
  cue: يجف الماء.
- do: نتركه مغطى 10 دقائق قبل التقليب.
  wait: 10
