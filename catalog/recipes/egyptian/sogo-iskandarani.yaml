title: سجق إسكندراني
aliases: [سدق اسكندراني, سجق بالطماطم والفلفل, Alexandrian Sausage]
about: سجق بلدي بالفلفل والطماطم، يُباع في الخبز الفينو إلى جوار الكبدة.
course: main
serves: 4
minutes: {prep: 10, cook: 25}
picture: saute red finger
steps:
- do: نحمّر السجق في الزيت على نار متوسطة 8 دقائق.
  add: [sujuk 500 g (بلدي طازج), vegetable-oil 1 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمر ويخرج دهنه.
- do: نضيف البصل والثوم والفلفل الرومي والفلفل الحار، ونقلّب 5 دقائق.
  add: [onion 1 (شرائح), garlic 3 (مهروس), green-bell-pepper 1 (شرائح), green-chili 2]
  timer: 5
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الطماطم والكمون والملح، ونغطيه 12 دقيقة.
  add: [tomato 3 (مفرومة), cumin 0.5 tsp, salt 0.25 tsp]
  timer: 12
  cue: تتسبك الصلصة والسجق ناضج من الداخل.
- do: نقدّمه في الخبز.
  add: [bread-roll 4 optional]
