title: لحسة
aliases: [لحسة يمنية, لحسة بيض بالجبن, Yemeni Lahsa]
about: بيض طري بالطماطم تغطيه طبقة من الجبن السائل، يُغمس من مقلاته في الفطور والعشاء.
course: breakfast
serves: 3
minutes: {prep: 8, cook: 15}
picture: eggs cream
steps:
- do: نذبّل البصل والفلفل الحار في الزيت في مقلاة على نار متوسطة 4 دقائق.
  add: [onion 1 (صغير مفروم ناعمًا), green-chili 1 optional (مفروم), vegetable-oil 2 tbsp or butter 30 g]
  timer: 4
  skill: [saute]
  cue: يصير البصل شفافًا.
- do: نضيف الطماطم والكمون والفلفل الأسود والملح، ونطبخها 6 دقائق ونحن نهرسها بالملعقة.
  add: [tomato 3 (مقشرة ومفرومة), cumin 0.5 tsp, black-pepper 0.25 tsp, salt 0.25 tsp]
  timer: 6
  skill: [reduce]
  cue: تصير صلصة ناعمة ثخينة.
- do: نخفق البيض ونصبه على الصلصة، ونحرّكه على نار هادئة 3 دقائق، ثم نسوّي سطحه.
  add: [egg 5]
  timer: 3
  skill: [scramble]
  cue: يبدأ بالتماسك ويبقى طريًا.
- do: نوزع الجبن على وجهه، ونغطي المقلاة على أهدأ نار دقيقتين.
  add: [spread-cheese 120 g or triangle-cheese]
  timer: 2
  skill: [melt]
  cue: يلين الجبن ولا يبقى تحته بيض سائل.
- do: نقدّمها ساخنة في مقلاتها مع الخبز.
  add: [mulawah 2 optional or pita 3 or gluten-free-bread 6]
