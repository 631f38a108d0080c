title: فولية المولد
aliases: [سودانية, حلاوة الفول السوداني, Egyptian Peanut Brittle]
about: أقراص سميكة من الفول السوداني يمسكها قطر معقود، من حلوى المولد النبوي.
course: sweet
serves: 10
minutes: {prep: 20, cook: 25, wait: 30}
equipment: [فرن, ميزان حرارة للسكر]
picture: sweet-bites golden disc
steps:
- do: نحمّص الفول السوداني في فرن مسخّن مسبقًا على 170 درجة 12 دقيقة، ثم نفركه من قشره ونفلقه.
  add: [peanut 400 g]
  timer: 12
  skill: [toast]
  cue: يصفرّ قلبه.
- do: نغلي السكر والجلوكوز والماء نحو 12 دقيقة دون تقليب.
  add: [sugar 220 g, glucose-syrup 110 g, water 70 ml]
  timer: 12
  skill: [sugar-stages]
  cue: يبلغ 148 درجة وتتصلب قطرته في الماء.
- do: نضيف الفانيليا والفول السوداني الدافئ، ونكبس الخليط بملعقة في حلقات مدهونة بالزيت فوق ورق الزبدة، ولا نلمسه باليد.
  add: [vanilla 0.5 tsp, vegetable-oil 2 tsp, baking-paper 1]
- do: نتركه 30 دقيقة، ثم نرفع الحلقات ونحفظه في علبة محكمة.
  wait: 30
