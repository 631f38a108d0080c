title: بنت الصحن
aliases: [بنت الصحن بالعسل, Bint al-Sahn]
about: طبقات رقيقة بالسمن تُغمر بالعسل، وتُقدَّم في صنعاء وسط الغداء لا بعده.
course: sweet
labels: [classic, ramadan, eid, guests]
serves: 8
minutes: {prep: 50, cook: 25, wait: 80}
equipment: [فرن, صينية مستديرة]
picture: layered-pastry golden disc
steps:
- do: نعجن الدقيق والخميرة والملح بالبيض والماء والسمن حتى تصير العجينة طرية تمط دون أن تنقطع.
  add: [flour 500 g, yeast 1.5 tsp, salt 1 tsp, egg 4, water 100 ml (دافئ), ghee 3 tbsp]
  skill: [knead]
- do: نقسمها كرات بحجم البيضة، ونغطيها 50 دقيقة.
  wait: 50
  skill: [proof]
- do: نمط كل كرة بين الكفين حتى تشف، ونفرشها في صينية مدهونة ونلصق أطرافها بالحافة. ندهن كل طبقة بالسمن قبل التالية.
  add: [ghee 150 g (ذائب)]
  skill: [stretch-dough, layer]
- do: ندهن الوجه بالصفار وننثر حبة البركة، ونتركها 30 دقيقة.
  add: [egg-yolk 1, nigella 1 tbsp]
  wait: 30
- do: نخبزها في فرن مسخّن مسبقًا على 190 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تنتفخ ويصير وجهها ذهبيًا.
- do: نصب عليها العسل ونقدمها دافئة.
  add: [honey 200 g]
