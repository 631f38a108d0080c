title: مربى البلح بالقرنفل
aliases: [مربة بلح سماني, Egyptian Date Jam]
about: مربى الخريف من البلح السماني الأصفر، تحل لوزة محل كل نواة.
course: sweet
serves: 20
minutes: {prep: 45, cook: 75, wait: 480}
equipment: [برطمان معقم]
picture: sauce brown
steps:
- do: نقشّر البلح ونسلقه في الماء 30 دقيقة، ونحتفظ بماء السلق.
  add: [fresh-date 1 kg (أصفر صلب), water 4 cup]
  timer: 30
  skill: [boil]
  cue: يلين ويبقى صحيحًا.
- do: ندفع النوى بعود، ونضع اللوز مكانه.
  add: [almond 100 g optional (مقشور)]
- do: نغطيه بالسكر ونتركه في الثلاجة 8 ساعات.
  add: [sugar 700 g]
  wait: 480
- do: نضيف نصف ماء السلق والقرنفل وعصير الليمون، ونطبخه مكشوفًا على نار هادئة 45 دقيقة.
  add: [clove 8, lemon-juice 3 tbsp]
  timer: 45
  skill: [jam]
  cue: يشف البلح وتثبت قطرة الشراب على طبق بارد.
- do: نعبئه في البرطمان ونحفظه في الثلاجة.
