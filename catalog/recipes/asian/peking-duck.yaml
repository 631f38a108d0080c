title: بط بكين
aliases: [بطة بكين, بط صيني مشوي, Peking Duck]
about: يُجفف جلده يومًا كاملًا قبل الشوي، ويؤكل ملفوفًا في رقائق رفيعة.
course: main
serves: 4
minutes: {prep: 60, cook: 110, wait: 1440}
equipment: [فرن, صينية بشبك]
picture: roast brown
steps:
- do: نفصل جلد البط عن الصدر بالأصابع دون تمزيقه، ونسكب عليه ماء مغليًا ونجففه، ونفرك جوفه بالملح والبهارات.
  add: [duck 2.2 kg, salt 2 tsp, five-spice 2 tsp]
- do: ندهن الجلد بالعسل والخل، ونتركه مكشوفًا على شبك أسفل الثلاجة 24 ساعة.
  add: [honey 2 tbsp, rice-vinegar 1 tbsp]
  wait: 1440
- do: نشويه على الشبك وصدره إلى أعلى في فرن محمّى على 175 درجة 90 دقيقة، ونغطي ما يغمق منه مبكرًا.
  timer: 90
  skill: [roast]
  cue: الجلد بني مقرمش والفخذ على 74 درجة.
- do: نعجن الدقيق بالماء الساخن ونتركه مغطى حتى يبرد، ثم نقطعه كرات صغيرة، ونلصق كل اثنتين بمسحة زيت ونفردهما رقيقًا.
  group: للرقائق
  add: [flour 200 g, water 125 ml, vegetable-oil 1 tbsp]
  skill: [knead, roll-dough]
- do: نخبزها في مقلاة جافة دقيقة لكل وجه، ثم نفصل الطبقتين.
  timer: 1
  skill: [griddle]
  cue: تنتفخ وتظهر بقع فاتحة.
- do: نقطع البط شرائح ونلفه في الرقائق مع صلصة الهويسن والخيار والبصل الأخضر.
  add: [hoisin-sauce 5 tbsp optional, cucumber 2 (عيدان), green-onion 4 (خيوط)]
