title: فرابتشينو
aliases: [فرابيتشينو, فرابوتشينو, فرابتشينو كراميل, فرابيه, قهوة مخفوقة بالثلج, Frappuccino, Coffee Frappe]
about: قهوة المقاهي المطحونة مع الثلج، ثخينة تُشرب بقصبة عريضة.
course: drink
serves: 2
minutes: {prep: 10}
equipment: [خلاط يجرش الثلج]
picture: cold-drink brown
steps:
- do: نحرّك القهوة سريعة الذوبان والسكر في الماء حتى تختفي حبيبات القهوة.
  add: [instant-coffee 4 tsp, sugar 3 tbsp, water 3 tbsp (دافئ)]
- do: نخفق الكريمة في وعاء صغير حتى تتماسك، ونبقيها في الثلاجة للتزيين.
  add: [whipping-cream 80 ml optional (باردة)]
- do: نصبّ القهوة في الخلاط مع الحليب والفانيليا، ونضيف الثلج ونطحن على أعلى سرعة.
  add: [milk 250 ml or oat-milk or coconut-milk (بارد), vanilla 0.5 tsp, ice 300 g]
  skill: [blend]
  cue: يسكت صوت التكسير ويصير المشروب ثخينًا ناعمًا.
- do: نوزعه في كؤوس طويلة، ونضع فوقه الكريمة وصلصة الكراميل ونقدّمه قبل أن يذوب.
  add: [caramel-sauce 2 tbsp optional]
