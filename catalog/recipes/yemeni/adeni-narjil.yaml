title: حلاوة نارجيل عدنية
aliases: [حلاوة نارجيل, حلوى جوز الهند العدنية, Adeni Coconut Candy]
about: مربعات جوز هند بيضاء ووردية من دكاكين الحلوى في كريتر.
course: sweet
serves: 10
minutes: {prep: 10, cook: 18, wait: 60}
equipment: [ميزان حرارة]
picture: sweet-bites pink square
steps:
- do: نغلي السكر والماء 13 دقيقة حتى 115 درجة.
  add: [sugar 350 g, water 180 ml]
  timer: 13
  skill: [sugar-stages]
  cue: تتكور قطرته لينة في الماء البارد.
- do: نضيف جوز الهند والهيل ونقلب على نار هادئة 4 دقائق.
  add: [desiccated-coconut 250 g, ground-cardamom 1 tsp]
  timer: 4
  cue: يتجمع الخليط كتلة.
- do: نكبس نصفه في صينية مدهونة بالزيت، ونخلط الباقي بالملون ونكبسه فوقه.
  add: [vegetable-oil 1 tsp, food-colouring pinch optional]
  skill: [layer]
- do: نتركه ساعة ثم نقطعه.
  wait: 60
  skill: [set]
