title: مطفاية
aliases: [مطفاية عدنية, مطفاية صيد, Mutafaya]
about: سمك مقلي يُطفأ في صلصة ثقيلة من البسباس والحُمَر، وهو التمر الهندي بلهجة عدن.
course: main
serves: 4
minutes: {prep: 15, cook: 30, wait: 15}
picture: fillet red
steps:
- do: ننقع الفلفل المجفف والتمر الهندي في الماء الساخن 15 دقيقة، ونصفي التمر الهندي ونخلطهما مع الثوم والكمون.
  add: [dried-chili 6 (كبير خفيف الحرارة), tamarind 30 g, water 1 cup, garlic 6, cumin 2 tsp]
  wait: 15
  skill: [soak, blend]
- do: نملّح السمك ونقليه في الزيت 3 دقائق لكل وجه ونرفعه.
  add: [kingfish 700 g, salt 1.5 tsp, vegetable-oil 5 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: يتحمر سطحه.
- do: نشوّح البصل في الزيت نفسه 6 دقائق.
  add: [onion 2 (مفروم ناعم)]
  timer: 6
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الخليط ومعجون الطماطم ونسبّكه 10 دقائق.
  add: [tomato-paste 1 tbsp]
  timer: 10
  skill: [reduce]
  cue: يطفو الزيت.
- do: نعيد السمك ونغطيه بالصلصة على نار هادئة 7 دقائق.
  timer: 7
  skill: [simmer]
  cue: يتفتت بالشوكة.
