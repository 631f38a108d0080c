title: جريش
aliases: [جريش نجدي, جريش أبيض, جريش بالدجاج, Jareesh]
about: قمح مجروش يُطبخ باللبن ويُتوَّج بكشنة البصل واللومي، اختير طبقًا وطنيًا للسعودية.
course: main
labels: [classic, ramadan, guests]
serves: 6
minutes: {prep: 25, cook: 135, wait: 60}
picture: porridge white
steps:
- do: نغسل الجريش والأرز وننقعهما ساعة.
  add: [cracked-wheat 2 cup, short-grain-rice 0.25 cup]
  wait: 60
  skill: [soak]
- do: نطهوهما مع الدجاج والبصل والماء في قدر مغطاة على نار هادئة 90 دقيقة، ونحرك القاع بين حين وآخر ونزيد ماء ساخنًا إن جف.
  add: [chicken-breast 400 g, onion 1 (مفروم), water 2 l]
  timer: 90
  skill: [simmer]
  cue: تتفتح الحبات والدجاج ناضج من الداخل.
- do: نضيف اللبن والكمون والملح والسمن، ونضربه بملعقة خشبية على نار هادئة 30 دقيقة.
  add: [buttermilk 750 ml, cumin 2 tsp, salt 1 tbsp, ghee 2 tbsp or vegetable-oil]
  timer: 30
  skill: [beat-porridge]
  cue: يتجانس ويختفي الدجاج فيه.
- do: نشوّح البصل في الزيت 15 دقيقة، ونضيف اللومي والشطة في آخرها، ثم نضعه وسط الجريش.
  group: للكشنة
  add: [onion 2 (مفروم), vegetable-oil 3 tbsp, ground-dried-lime 2 tsp, chili-powder 0.25 tsp]
  timer: 15
  skill: [saute]
  cue: يصير البصل بنيًا طريًا.
