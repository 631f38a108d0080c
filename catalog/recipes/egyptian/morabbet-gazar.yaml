title: مربى الجزر المصرية
aliases: [مربة جزر, Egyptian Carrot Jam]
about: مربى ساندويتشات المدرسة، جزر مبشور يُعقد مع قشر البرتقال.
course: sweet
serves: 16
minutes: {prep: 20, cook: 45, wait: 360}
equipment: [برطمان معقم]
picture: sauce orange threads
steps:
- do: نبشر الجزر ونخلطه بالسكر، ونتركه في الثلاجة 6 ساعات.
  add: [carrot 700 g, sugar 500 g]
  wait: 360
  skill: [grate]
- do: نضيف الماء وبشر البرتقال والقرنفل، ونطبخه على نار هادئة 35 دقيقة.
  add: [water 1 cup, orange-zest 2 tsp, clove 3]
  timer: 35
  skill: [jam]
  cue: يشف الجزر.
- do: نضيف عصير الليمون ونغليه 10 دقائق، ثم نعبئه ونحفظه في الثلاجة.
  add: [lemon-juice 3 tbsp]
  timer: 10
  cue: تثبت القطرة على طبق بارد.
