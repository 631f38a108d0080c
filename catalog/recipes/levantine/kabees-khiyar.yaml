title: مخلل الخيار
aliases: [كبيس الخيار, خيار مخلل, طرشي خيار, كورنيشون, Pickled Cucumbers]
about: خيار صغير يُكبس كاملًا في محلول الملح والخل، ويتخلل في الثلاجة فيبقى مقرمشًا.
course: side
labels: [classic]
serves: 16
minutes: {prep: 15, cook: 5, wait: 10080}
equipment: [برطمان معقم]
picture: pickles green finger
steps:
- do: نغلي الماء مع الخل والملح والسكر دقيقتين، ثم نتركه يفتر.
  add: [water 500 ml, vinegar 500 ml, salt 2.5 tbsp (خشن), sugar 1 tbsp]
  timer: 2
  skill: [boil]
  cue: يذوب الملح ويصفو المحلول.
- do: نغسل الخيار ونقطع طرفيه ونشق كل حبة شقًا صغيرًا، ونرصّه واقفًا في البرطمان مع الثوم والشبت وبذور الكزبرة والفلفل الحار.
  add: [cucumber 1 kg (صغير صلب), garlic 6, dill 4 tbsp, coriander-seed 2 tsp, green-chili 2 optional]
- do: نغمره بالمحلول تمامًا ونغلقه، ونتركه في الثلاجة 7 أيام.
  wait: 10080
  skill: [quick-pickle]
  cue: يتحول لونه إلى أخضر باهت حتى قلبه.
- do: نبقيه مغمورًا في الثلاجة حتى شهر، ونرميه إن صار لزجًا أو ظهر عليه عفن.
