title: خاندفي
aliases: [لفائف دقيق الحمص, Khandvi]
about: لفائف صفراء رقيقة من غوجارات، يُفرد خليطها ساخنًا قبل أن يجمد.
course: side
serves: 4
minutes: {prep: 30, cook: 14, wait: 8}
picture: rolls yellow
steps:
- do: نخفق دقيق الحمص والزبادي والماء والكركم والزنجبيل والملح، ونمرر الخليط من مصفاة.
  add: [chickpea-flour 100 g, yogurt 200 g, water 360 ml, turmeric 0.25 tsp, ginger 5 g (مهروس), salt 0.75 tsp]
  skill: [whisk]
- do: نطبخه على نار هادئة 12 دقيقة مع التحريك المستمر.
  timer: 12
  skill: [cook-yogurt]
  cue: تُفرد منه مسحة على طبق فتُلف بعد أن تبرد.
- do: نصبه فورًا على ظهور صوانٍ معدنية ونفرده رقيقًا جدًا، ونتركه 8 دقائق.
  wait: 8
  skill: [thin-batter]
  cue: يتماسك ولا يلتصق بالإصبع.
- do: نقطعه شرائط بعرض إصبعين ونلف كل شريط بإحكام.
- do: نقلي بذور الخردل والفلفل الأخضر في الزيت دقيقة، ونوزعها على اللفائف مع جوز الهند والكزبرة الخضراء.
  add: [mustard-seed 1 tsp, green-chili 1, vegetable-oil 1.5 tbsp, coconut 20 g (مبشور), cilantro 10 g]
  timer: 1
  skill: [tasha]
  cue: تفرقع البذور.
