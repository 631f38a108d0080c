title: ساغو بسكر ملقا
aliases: [ساغو غولا ملاكا, Sago Gula Melaka]
about: قوالب لؤلؤية بلا طعم، يأتيها طعمها كله من قطر النخيل وجوز الهند.
course: sweet
serves: 5
minutes: {prep: 10, cook: 22, wait: 120}
picture: pudding white dome
steps:
- do: نسلق حبيبات التابيوكا في ماء وفير 17 دقيقة مع التحريك.
  add: [tapioca-pearl 180 g (صغيرة)]
  timer: 17
  skill: [boil]
  cue: تصير شفافة.
- do: نشطفها ونكبسها في أكواب مبللة ونبرّدها ساعتين.
  wait: 120
  skill: [set]
- do: نغلي سكر النخيل والماء 5 دقائق.
  add: [palm-sugar 140 g, water 100 ml]
  timer: 5
  skill: [syrup]
  cue: يصير قطرًا داكنًا.
- do: نقلب الأكواب ونسقيها بالقطر وحليب جوز الهند المملح.
  add: [coconut-milk 250 ml, salt pinch]
