title: عطرية
aliases: [عطرية عدنية, شعيرية حلوة يمنية, Atriya]
about: شعيرية محمّرة تُطهى بماء السكر والهيل، من حلويات رمضان في عدن.
course: sweet
labels: [ramadan]
serves: 4
minutes: {prep: 5, cook: 20}
picture: noodles golden threads
steps:
- do: نحمّر الشعيرية في السمن على نار متوسطة 5 دقائق.
  add: [vermicelli 250 g, ghee 3 tbsp or vegetable-oil]
  timer: 5
  skill: [toast]
  cue: تصير بنية ذهبية.
- do: نضيف الماء والهيل والقرفة والزبيب، ونغطي على نار هادئة 8 دقائق.
  add: [water 2 cup (ساخن), cardamom 4, cinnamon-stick 1, raisin 40 g]
  timer: 8
  skill: [simmer]
  cue: تلين وتتشرب الماء.
- do: نضيف السكر ونقلب، ونتركها مغطاة على النار 6 دقائق، ثم ننثر اللوز.
  add: [sugar 110 g, sliced-almond 30 g optional]
  timer: 6
  skill: [simmer]
  cue: يذوب السكر وتلمع.
