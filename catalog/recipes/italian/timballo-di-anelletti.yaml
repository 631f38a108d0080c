title: تيمبالو المعكرونة بالباذنجان
aliases: [قالب المكرونة الصقلي, Timballo di Anelletti]
about: قالب من باليرمو تُلف فيه حلقات المعكرونة بشرائح الباذنجان.
course: main
serves: 8
minutes: {prep: 40, cook: 100, wait: 20}
equipment: [فرن, قالب 24 سم]
picture: tray-bake red
steps:
- do: نحمّر البصل واللحم في زيت الزيتون على نار عالية 10 دقائق.
  add: [onion 1 (مفروم), minced-beef 400 g, olive-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم المصفاة والبازلاء والملح، ونطهو على نار هادئة 30 دقيقة والقدر نصف مغطى.
  add: [passata 700 g, green-pea 150 g, salt 1.5 tsp]
  timer: 30
  skill: [simmer]
  cue: تثخن الصلصة.
- do: نقلي الباذنجان في الزيت على نار متوسطة 3 دقائق لكل وجه، ونبطن به القالب تاركين أطرافه متدلية.
  add: [eggplant 800 g (شرائح طولية), vegetable-oil]
  timer: 3
  skill: [pan-fry, layer]
  cue: يصير ذهبيًا مرنًا.
- do: نسلق المعكرونة في ماء مغلي مملح 6 دقائق، ونخلطها بالصلصة والبروفولون.
  add: [ditalini 450 g or gluten-free-pasta, water, salt, provolone 200 g or vegan-cheese (مكعبات)]
  timer: 6
  skill: [boil-pasta]
  cue: تبلغ نصف النضج.
- do: نكبسها في القالب ونطوي الباذنجان فوقها، ونخبز في فرن مسخّن مسبقًا على 180 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: تغلي الأطراف ويتماسك الوسط.
- do: نترك القالب 20 دقيقة ثم نقلبه على طبق.
  wait: 20
  skill: [flip-pot]
