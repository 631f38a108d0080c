title: فطيرة التفاح
aliases: [أبل باي, تارت التفاح, Apple Pie]
about: تفاح حامض بالقرفة بين طبقتين من عجينة الزبدة الباردة.
course: sweet
serves: 8
minutes: {prep: 40, cook: 55, wait: 180}
equipment: [فرن, شوبك, قالب تارت]
picture: pie golden
steps:
- do: نفرك الدقيق والملح بالزبدة الباردة، ونجمعها بالماء المثلج ونبرّدها ساعة.
  add: [flour 320 g, salt 0.5 tsp, butter 200 g or vegan-butter, water 90 ml]
  wait: 60
- do: نخلط التفاح بالسكر والنشا والقرفة وعصير الليمون.
  add: [green-apple 1 kg (شرائح مقشرة), sugar 130 g, cornstarch 3 tbsp, cinnamon 2 tsp, lemon-juice 1 tbsp]
- do: نفرد العجين قرصين، نبطّن القالب بأحدهما ونملؤه ونغطيه بالآخر، ونلحم الحافة ونشق الوجه.
  skill: [roll-dough, seal-pastry]
- do: ندهنها بالبيض ونخبزها على الرف الأسفل في فرن مسخّن على 190 درجة 55 دقيقة.
  add: [egg 1 optional]
  timer: 55
  cue: تتحمر وتغلي العصارة من الشقوق.
- do: نتركها ساعتين لتتماسك.
  wait: 120
