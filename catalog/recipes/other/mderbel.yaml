title: مدربل الباذنجان
aliases: [مدربل, مدربل جزائري, Mderbel]
about: باذنجان مقلي فوق لحم وحمص، تميّزه الكروية ورشة الخل.
course: main
serves: 4
minutes: {prep: 15, cook: 100}
picture: stew brown
steps:
- do: نقلّب اللحم والثوم في الزيت مع الفلفل الأسود والقرفة والملح، ونضيف الماء ونغطيه على نار هادئة 70 دقيقة.
  add: [lamb 600 g (قطع كبيرة), garlic 5, vegetable-oil 2 tbsp, black-pepper 0.5 tsp, cinnamon 0.25 tsp, salt 1.5 tsp, water 3.5 cup]
  timer: 70
  skill: [stew]
  cue: يلين اللحم.
- do: نقلي حلقات الباذنجان في الزيت على دفعات 20 دقيقة ونصفيها.
  add: [eggplant 800 g, vegetable-oil 0.5 cup]
  timer: 20
  skill: [pan-fry]
  cue: تتحمر وتلين.
- do: نضيف إلى اللحم الحمص والباذنجان والكراوية والخل، ونطبخها 10 دقائق.
  add: [cooked-chickpea 200 g, caraway 1.5 tsp (مطحونة), vinegar 1 tbsp]
  timer: 10
  cue: يقل المرق ويثقل.
