title: صاجية أردنية
aliases: [صاجية لحمة, Sajiyeh]
about: طبخة الرحلات في الأردن، لحم وبصل وفلفل في صاج مقلوب على الحطب.
course: main
serves: 4
minutes: {prep: 20, cook: 35}
picture: saute brown
steps:
- do: نذيب اللية في مقلاة واسعة 4 دقائق.
  add: [tail-fat 70 g or olive-oil 4 tbsp (مفرومة)]
  timer: 4
  skill: [melt]
  cue: يسيل دهنها.
- do: نضيف اللحم ونقلّبه على نار قوية 12 دقيقة.
  add: [lamb 700 g (شرائح صغيرة)]
  timer: 12
  skill: [brown]
  cue: يجف ماؤه ويتحمر.
- do: نضيف البصل والفلفل الرومي والحار ونقلّب 8 دقائق.
  add: [onion 3 (أجنحة), green-bell-pepper 2 (شرائح), green-chili 2]
  timer: 8
  skill: [saute]
  cue: تذبل الخضار.
- do: نضيف الطماطم والبهارات والملح، ونغطي على نار هادئة 10 دقائق.
  add: [tomato 2 (مقطعة), seven-spice 1.5 tsp, salt 1.5 tsp]
  timer: 10
  cue: يطرى اللحم.
