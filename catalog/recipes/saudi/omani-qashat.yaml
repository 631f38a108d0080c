title: قشاط عماني
aliases: [قشاط النارجيل, قشاط, Omani Qashat]
about: حلوى نارجيل طازج معقود بالسكر، تُباع في أسواق صلالة ومطرح.
course: sweet
serves: 10
minutes: {prep: 15, cook: 22, wait: 60}
equipment: [ميزان حرارة]
picture: sweet-bites white diamond
steps:
- do: نغلي السكر والماء 12 دقيقة حتى 115 درجة.
  add: [sugar 350 g, water 150 ml]
  timer: 12
  skill: [sugar-stages]
  cue: تتكور القطرة لينة في الماء البارد.
- do: نضيف جوز الهند والهيل وماء الورد، ونقلب على نار متوسطة 10 دقائق.
  add: [coconut 300 g (مبشور), ground-cardamom 1 tsp, rose-water 1 tbsp]
  timer: 10
  cue: يجف ويبيض على جوانب القدر.
- do: نفرده على ورق الزبدة ونحززه، ونتركه ساعة.
  add: [baking-paper 1]
  wait: 60
  skill: [set]
