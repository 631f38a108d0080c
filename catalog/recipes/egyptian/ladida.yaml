title: لديدة
aliases: [جوزية المولد, حلاوة جوز الهند المصرية, Ladida]
about: قطع جوز الهند الطرية في علبة المولد، تُلوَّن بيضاء ووردية.
course: sweet
serves: 10
minutes: {prep: 20, cook: 10, wait: 180}
equipment: [ميزان حرارة للسكر]
picture: sweet-bites pink dome
steps:
- do: نغلي السكر والجلوكوز والماء نحو 10 دقائق.
  add: [sugar 250 g, glucose-syrup 80 g, water 120 ml]
  timer: 10
  skill: [sugar-stages]
  cue: يبلغ 114 درجة وتتكور قطرته لينة في الماء.
- do: نرفعه عن النار ونقلّب فيه جوز الهند والحليب البودرة والفانيليا.
  add: [desiccated-coconut 250 g, milk-powder 40 g optional, vanilla 0.5 tsp]
- do: نلوّن نصفه بالملون الغذائي، وحين تحتمله اليد نكبسه قبابًا صغيرة على ورق الزبدة.
  add: [food-colouring optional, baking-paper 1]
- do: نتركها 3 ساعات حتى تتماسك.
  wait: 180
  skill: [set]
