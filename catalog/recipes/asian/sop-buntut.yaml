title: شوربة العكاوي الإندونيسية
aliases: [سوب بونتوت, Sop Buntut]
about: شوربة ذيل البقر، معطرة بجوزة الطيب والقرنفل من جزر الملوك.
course: soup
serves: 5
minutes: {prep: 20, cook: 175}
picture: soup golden
steps:
- do: نغلي العكاوي في الماء ونزيل الرغوة، ونضيف الزنجبيل والبهارات والملح ونطهوها مغطاة على نار هادئة 150 دقيقة.
  add: [oxtail 1.1 kg, water 2.3 l, ginger 20 g, nutmeg 0.5 tsp, clove 4, white-pepper 1 tsp, salt 2.5 tsp]
  timer: 150
  skill: [skim, simmer]
  cue: ينفصل اللحم عن العظم.
- do: نحمّر الشالوت والثوم في الزيت 5 دقائق ونضيفهما.
  add: [shallot 5, garlic 4, vegetable-oil 1 tbsp]
  timer: 5
  cue: يصيران ذهبيين.
- do: نضيف الجزر والبطاطس ونكمل 20 دقيقة، ونختم بالطماطم والبصل الأخضر.
  add: [carrot 2 (دوائر سميكة), potato 2 (مكعبات كبيرة), tomato 1 (أرباع), green-onion 2]
  timer: 20
  cue: تلين الخضار.
