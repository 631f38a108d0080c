title: بانيا كاودا
aliases: [غموس الثوم والأنشوجة, Bagna Cauda]
about: غموس ساخن من بيمونتي يوضع وسط المائدة شتاء وحوله الخضار.
course: sauce
serves: 6
minutes: {prep: 15, cook: 35}
picture: dip brown
steps:
- do: نطهو الثوم في الحليب على نار هادئة 15 دقيقة، ثم نصفيه ونهرسه.
  add: [garlic 18, milk 200 ml or water]
  timer: 15
  skill: [simmer, mash]
  cue: يطرى تمامًا.
- do: نحركه مع الأنشوجة وزيت الزيتون على أهدأ نار 15 دقيقة دون أن يُقلى.
  add: [anchovy 100 g, olive-oil 200 ml]
  timer: 15
  cue: تذوب الأنشوجة.
- do: نقدمه دافئًا مع الفلفل الرومي والكرفس والشمر.
  add: [red-bell-pepper 2 optional, celery 4 optional, fennel 1 optional]
