title: خبيصة الدبس
aliases: [خبيصة, خبيصة العنب, Khabisa]
about: حلوى موسم العنب في الخليل وجبل العرب، تُعقد بالنشا وتحلّى بالدبس وحده.
course: sweet
serves: 6
minutes: {prep: 10, cook: 15, wait: 180}
picture: pudding brown
steps:
- do: نذيب النشا في الماء البارد مع دبس العنب واليانسون.
  add: [cornstarch 80 g, water 3.5 cup, grape-molasses 1 cup or carob-molasses, anise 1 tsp (مطحون)]
  skill: [whisk]
- do: نحرّكه على نار متوسطة 15 دقيقة.
  timer: 15
  skill: [thicken]
  cue: يثخن ويلمع.
- do: نسكبه في صحون وننثر الجوز، ونبرّده 3 ساعات.
  add: [walnut 60 g optional]
  wait: 180
  skill: [set]
