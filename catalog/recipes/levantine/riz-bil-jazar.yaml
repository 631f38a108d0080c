title: رز بالجزر
aliases: [رز بجزر, مقلوبة جزر, Riz bi Jazar]
about: طبخة شتوية يحلّي فيها الجزر المبشور الأرز المتبل بالقرفة.
course: main
serves: 5
minutes: {prep: 15, cook: 40}
picture: rice-platter orange
steps:
- do: نحمّر اللحم في زيت الزيتون مع البهارات 8 دقائق.
  add: [minced-lamb 350 g, olive-oil 3 tbsp, allspice 1.5 tsp, cinnamon 1 tsp]
  timer: 8
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الجزر مبشورًا خشنًا ونقلّب 10 دقائق.
  add: [carrot 600 g]
  timer: 10
  skill: [grate, saute]
  cue: يذبل.
- do: نضيف الأرز المغسول والماء المغلي والملح، ونطهو مغطى على نار هادئة 20 دقيقة.
  add: [short-grain-rice 400 g, water 2.5 cup, salt 2 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: يجف الماء وتنضج الحبة.
