title: مربى الباذنجان
aliases: [باذنجان معقود, Eggplant Preserve]
about: من مربيات حلب ودمشق، حبات باذنجان صغيرة تُعقد كاملة مع القرنفل.
course: sweet
serves: 14
minutes: {prep: 35, cook: 80, wait: 480}
equipment: [مرطبان معقم]
picture: fruit dark oval
steps:
- do: نلبس قفازين ونحرّك الكلس الغذائي في الماء، ونتركه حتى يركد ثم نأخذ الماء الرائق ونرمي الراسب. نقشّر الباذنجان ونثقبه، وننقعه فيه 8 ساعات.
  add: [baby-eggplant 1 kg (صغير جدًا), water 2 l, pickling-lime 2 tbsp]
  wait: 480
  skill: [soak]
- do: نشطفه مرات كثيرة حتى لا يبقى للكلس أثر، ونسلقه في ماء جديد 12 دقيقة ثم نعصره برفق.
  add: [water]
  timer: 12
  skill: [boil]
  cue: يلين قليلًا.
- do: نغلي السكر والماء والقرنفل، ونضيف الباذنجان ونطهوه مكشوفًا على نار هادئة 60 دقيقة.
  add: [sugar 1 kg, water 3 cup, clove 8]
  timer: 60
  skill: [jam]
  cue: يشفّ ويثخن القطر.
- do: نضيف عصير الليمون ونغلي 5 دقائق، ثم نعبئه ونحفظه في الثلاجة.
  add: [lemon-juice 4 tbsp]
  timer: 5
  cue: لا تسيل القطرة على صحن بارد.
