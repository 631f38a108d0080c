title: رامن الدجاج الياباني
aliases: [رامن, شويو رامن, رامين, Shoyu Ramen]
about: رامن طوكيو، مرق دجاج صاف يُتبل بالصويا في قاع الطبق.
course: main
serves: 4
minutes: {prep: 30, cook: 180}
picture: noodle-soup brown
steps:
- do: نغلي أجنحة الدجاج في الماء ونزيل الرغوة، ونضيف الزنجبيل والثوم ونطهو مكشوفًا بأهدأ نار 150 دقيقة ثم نصفيه.
  add: [chicken-wing 1 kg, water 2.5 l, ginger 25 g, garlic 4]
  timer: 150
  skill: [clear-stock]
  cue: المرق ذهبي صاف واللحم ينفصل عن العظم.
- do: نطهو أفخاذ الدجاج مغطاة مع صلصة الصويا والسكر والماء على نار هادئة 18 دقيقة ونقلبها، ثم نقطعها ونحتفظ بصلصتها.
  add: [chicken-thigh 400 g (بلا عظم), soy-sauce 7 tbsp or coconut-aminos, sugar 1 tbsp, water 120 ml]
  timer: 18
  cue: يبلغ قلبها 74 درجة.
- do: نسلق البيض 8 دقائق ونقشره ونشقه.
  add: [egg 2 optional]
  timer: 8
  skill: [boil-eggs]
  cue: البياض جامد والصفار طري.
- do: نسلق النودلز 3 دقائق.
  add: [ramen-noodle 320 g or rice-noodle]
  timer: 3
  cue: تلين مع صلابة خفيفة.
- do: نوزع الصلصة في الأطباق ونصب المرق المغلي، ونضع النودلز والدجاج والبيض والبصل الأخضر والنوري.
  add: [green-onion 2, nori 1 optional]
