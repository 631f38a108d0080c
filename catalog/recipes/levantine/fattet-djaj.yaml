title: فتة دجاج شامية
aliases: [فتة جاج, فتة الدجاج باللبن, Fattet Djaj]
about: طبقات من الخبز والأرز والدجاج تحت لبن بالثوم، تكثر على موائد رمضان.
course: main
labels: [ramadan]
serves: 5
minutes: {prep: 25, cook: 70}
equipment: [فرن]
picture: fatteh white
steps:
- do: نسلق الدجاج في الماء مع الهيل والغار والملح 40 دقيقة، ثم نفتته.
  add: [chicken-pieces 1 kg, water 1.5 l, cardamom 4, bay-leaf 2, salt 2 tsp]
  timer: 40
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: نطهو الأرز المغسول في مثل حجمه ونصف من ماء السلق، مغطى على نار هادئة 18 دقيقة.
  add: [short-grain-rice 250 g]
  timer: 18
  skill: [absorb-rice]
  cue: يجف السائل.
- do: نحمّص مربعات الخبز في فرن مسخَّن إلى 190 درجة 8 دقائق.
  add: [pita 2 or gluten-free-bread 5]
  timer: 8
  skill: [toast]
  cue: تصير ذهبية.
- do: نخفق الزبادي بالطحينة والثوم وعصير الليمون والملح.
  add: [yogurt 750 g or soy-yogurt, tahini 3 tbsp optional, garlic 3 (مهروس), lemon-juice 2 tbsp, salt 0.5 tsp]
  skill: [whisk]
- do: نبلّ الخبز بقليل من ماء السلق، ونضع فوقه الأرز ثم الدجاج ثم الزبادي.
  skill: [layer]
- do: نحمّر اللوز في السمن دقيقتين ونسكبه على الوجه.
  add: [almond 50 g optional, ghee 2 tbsp or olive-oil]
  timer: 2
  skill: [tasha]
  cue: يصير ذهبيًا.
