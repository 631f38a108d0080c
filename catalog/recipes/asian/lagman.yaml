title: لغمان
aliases: [لاغمان, لقمان, مكرونة تركستانية, Lagman]
about: نودلز الأويغور الممطوطة باليد، تُغطى بلحم وخضار مقلّبة.
course: main
serves: 4
minutes: {prep: 60, cook: 28, wait: 120}
picture: noodles red
steps:
- do: نعجن الدقيق والماء والملح عجينة متماسكة، ونغطيها ساعة.
  group: للعجين
  add: [flour 420 g, water 215 ml, salt 1 tsp]
  wait: 60
  skill: [knead]
- do: نفتلها حبالًا بغلظ الإصبع، وندهنها بالزيت ونلفها في طبق ونغطيها ساعة أخرى.
  add: [vegetable-oil 3 tbsp]
  wait: 60
- do: نقلّب لحم الغنم والبصل في الزيت على نار قوية 7 دقائق.
  group: للصلصة
  add: [lamb 400 g (شرائح رقيقة), onion 1 (شرائح), vegetable-oil 4 tbsp]
  timer: 7
  skill: [stir-fry]
  cue: يتحمر اللحم.
- do: نضيف الطماطم والفلفل الرومي والكرفس والثوم والكمون والملح والماء، ونطهو بغطاء موارب على نار هادئة 15 دقيقة.
  add: [tomato 3 (مفرومة), bell-pepper 2 (شرائح), celery 2 (شرائح), garlic 5, cumin 1 tsp, salt 1.25 tsp, water 250 ml]
  timer: 15
  cue: تذوب الطماطم.
- do: نسحب الحبال رفيعة ونلفها على اليدين ونمطها، ونسلقها في ماء وفير يغلي 3 دقائق ونغطيها بالصلصة.
  timer: 3
  skill: [stretch-dough]
  cue: تطفو الخيوط.
