title: ثوكبا
aliases: [توكبا, شوربة نودلز لداخ, Thukpa]
about: شوربة نودلز تبتية الأصل، تدفئ أهل لداخ وسيكيم في الشتاء.
course: soup
serves: 4
minutes: {prep: 20, cook: 35}
picture: noodle-soup golden
steps:
- do: نشوّح البصل والثوم والزنجبيل في الزيت، ثم الطماطم والبهارات، ويستغرق ذلك كله 8 دقائق.
  add: [onion 1 (شرائح), garlic 4, ginger 20 g, vegetable-oil 2 tbsp, tomato 2 (مفرومة), cumin 1 tsp, turmeric 0.25 tsp, sichuan-pepper 0.25 tsp]
  timer: 8
  skill: [saute]
  cue: تذوب الطماطم.
- do: نضيف الدجاج والمرق والملح ونطهو 18 دقيقة.
  add: [chicken-thigh 350 g (شرائح بلا عظم), chicken-stock 1.4 l, salt 1.5 tsp]
  timer: 18
  skill: [simmer]
  cue: لا أثر للون الوردي.
- do: نضيف الجزر والملفوف والنودلز ونغلي 6 دقائق، ثم نضيف البصل الأخضر وعصير الليمون.
  add: [carrot 1 (أعواد), cabbage 150 g (شرائح), noodle 200 g or rice-noodle, green-onion 2, lemon-juice 1 tbsp]
  timer: 6
  cue: تلين النودلز.
