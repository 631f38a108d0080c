title: مهلبية
aliases: [مهلبية بالحليب, مهلبية سادة, مهلبية باللبن, محلبية, محلبي, Muhallabia, Milk Pudding]
about: حليب ونشا وسكر، أسهل حلوى باردة. سرّ نعومتها ألا يلمس النشا سائلًا ساخنًا قبل أن يذوب.
course: sweet
labels: [classic, ramadan, kids]
serves: 4
minutes: {prep: 5, cook: 10, wait: 135}
picture: pudding white
steps:
- do: نخلط السكر والنشا في قدر بعيدًا عن النار، ثم نصب الحليب البارد شيئًا فشيئًا ونحن نخفق.
  add: [sugar 6 tbsp, cornstarch 48 g, milk 3 cup or almond-milk or oat-milk]
  skill: [whisk]
  cue: لا تبقى كتل في القاع.
- do: نضع القدر على نار متوسطة ونقلّب من القاع بلا توقف 8 دقائق.
  timer: 8
  skill: [thicken]
  cue: تثقل وتظهر أول فقاعة.
- do: نهدّئ النار ونواصل التقليب دقيقتين ليذهب طعم النشا، ثم نرفعها ونضيف الفانيليا.
  add: [vanilla 1 tsp or rose-water 2 tsp (سائلة)]
  timer: 2
  cue: يبقى أثر الملعقة على سطحها لحظة.
- do: نوزعها ساخنة على الأطباق ونتركها 15 دقيقة حتى يهدأ بخارها.
  wait: 15
- do: ندخلها الثلاجة ساعتين، ونرش عليها جوز الهند أو القرفة عند التقديم.
  add: [desiccated-coconut 1 tbsp optional, cinnamon pinch optional]
  wait: 120
  skill: [set]
