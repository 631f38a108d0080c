title: باشا وعساكره
aliases: [الباشا وعساكره, Basha w Asakro]
about: طبخة دمشقية تجتمع فيها أقراص الكبة وحبات الشيش برك في قدر لبن واحد.
course: main
serves: 8
minutes: {prep: 100, cook: 60, wait: 30}
equipment: [فرن, محضّرة طعام, شوبك]
picture: dumplings white
steps:
- do: نحمّر اللحم والبصل مع البهارات والملح 12 دقيقة، ونتركه يبرد.
  group: للحشوة
  add: [minced-lamb 450 g, onion 2 (مفروم), seven-spice 1.5 tsp, salt 0.75 tsp]
  timer: 12
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نعجن الدقيق بالماء والملح ونريحه 30 دقيقة.
  group: للعجين
  add: [flour 200 g, water 115 ml, salt 0.5 tsp]
  wait: 30
  skill: [knead]
- do: نغسل البرغل ونتركه رطبًا 20 دقيقة، ثم نطحنه مع اللحم النيء والملح وندعكه بيد مبللة، ونشكّله أقراصًا صغيرة مجوفة نحشوها بنصف الحشوة ونغلقها.
  group: للكبة
  add: [fine-bulgur 200 g, minced-beef 250 g (بلا دهن), salt 0.75 tsp]
  wait: 20
  skill: [shape-kibbeh]
- do: نرقّ العجين ونقطعه دوائر، ونحشوها بالباقي ونطويها قبعات، ثم نحمّصها في فرن مسخَّن إلى 190 درجة 10 دقائق.
  timer: 10
  skill: [roll-dough, pleat-dumplings, bake]
  cue: تجف دون أن تحمرّ.
- do: نخفق الزبادي والماء والنشا والملح، ونحرّكه على نار متوسطة 15 دقيقة.
  group: للّبن
  add: [yogurt 2 kg, water 3 cup, cornstarch 4 tbsp, salt 2 tsp]
  timer: 15
  skill: [cook-yogurt]
  cue: يغلي وهو أملس.
- do: نضيف الكبة والقبعات ونطهو دون غطاء 18 دقيقة.
  timer: 18
  skill: [simmer]
  cue: يطرى العجين ولا أثر للون الوردي في الكبة.
- do: نقلّب الثوم والكزبرة في السمن دقيقة ونسكبهما فوقها.
  add: [garlic 6 (مهروس), cilantro 0.5 (مفرومة), ghee 2 tbsp or olive-oil]
  timer: 1
  skill: [tasha]
  cue: تفوح الرائحة.
