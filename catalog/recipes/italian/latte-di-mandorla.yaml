title: شراب اللوز الصقلي
aliases: [حليب اللوز الإيطالي, Latte di Mandorla]
about: شراب الصيف في صقلية وبوليا، يُعصر من اللوز النيء.
course: drink
serves: 4
minutes: {prep: 15, wait: 480}
equipment: [خلاط, قماش للتصفية]
picture: cold-drink white
steps:
- do: ننقع اللوز في الماء في الثلاجة 8 ساعات.
  add: [almond 200 g (مقشر), water 1 l]
  wait: 480
  skill: [soak]
- do: نطحنه بمائه مع السكر حتى ينعم تمامًا.
  add: [sugar 80 g]
  skill: [blend]
- do: نعصره في القماش ونقدمه مع الثلج.
  add: [ice 8]
  skill: [drain]
