title: كباب غلاوتي
aliases: [جالوتي كباب, كباب لكناو, Galouti Kebab]
about: أقراص لكناو التي تذوب في الفم، تطرّيها البابايا الخضراء.
course: main
serves: 4
minutes: {prep: 30, cook: 28, wait: 125}
equipment: [محضرة طعام]
picture: cutlet brown disc
steps:
- do: نقلي البصل في نصف السمن 12 دقيقة، ونقلّب معه دقيق الحمص في آخرها ثم نتركه يبرد.
  add: [onion 1 (شرائح), ghee 5 tbsp or vegetable-oil, chickpea-flour 3 tbsp]
  timer: 12
  skill: [saute]
  cue: يصير البصل بنيًا.
- do: نطحنه مع اللحم والبابايا ومعجون الزنجبيل والثوم والبهارات وماء الكادي والملح حتى يصير كالعجين، ونبرّده ساعتين.
  add: [minced-lamb 500 g, green-papaya 40 g (مبشورة), ginger-garlic-paste 1 tbsp, garam-masala 1.5 tsp, mace 0.25 tsp, kashmiri-chili 1 tsp, kewra-water 1 tsp, salt 1 tsp]
  wait: 120
  skill: [blend, marinate]
- do: نضع الفحم المشتعل في وعاء معدني وسط الخليط وعليه قطرات من السمن، ونغطي 5 دقائق في مكان جيد التهوية.
  add: [charcoal 1]
  wait: 5
  skill: [smoke]
  cue: تعلق رائحة الدخان باللحم.
- do: نشكّل أقراصًا صغيرة رقيقة، ونقليها في باقي السمن على نار متوسطة هادئة 4 دقائق لكل وجه ونقلبها برفق.
  timer: 4
  skill: [pan-fry]
  cue: تتكون قشرة بنية وتبلغ حرارة القلب 74 درجة.
