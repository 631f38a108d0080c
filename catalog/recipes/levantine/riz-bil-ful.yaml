title: رز بالفول
aliases: [أرز بالفول الأخضر, رز بفول شامي, Riz bil Ful]
about: طبخة الربيع في دمشق، أرز بحب الفول الأخضر واللحم والكزبرة.
course: main
serves: 5
minutes: {prep: 15, cook: 48}
picture: rice-platter green
steps:
- do: نحمّر اللحم في السمن مع البهارات والملح 8 دقائق، ونرفع نصفه للوجه.
  add: [minced-lamb 350 g, ghee 3 tbsp or olive-oil, allspice 1 tsp, salt 0.5 tsp]
  timer: 8
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الفول والثوم والكزبرة ونقلّب 5 دقائق.
  add: [fresh-fava 500 g (حب), garlic 4 (مهروس), cilantro 0.5 (مفرومة)]
  timer: 5
  skill: [saute]
  cue: يزهو لون الفول.
- do: نضيف الماء والملح ونطهو مغطى 10 دقائق.
  add: [water 3.25 cup, salt 1.5 tsp]
  timer: 10
  skill: [simmer]
  cue: يلين الفول.
- do: نضيف الأرز المغسول ونطهوه مغطى على نار هادئة 20 دقيقة، ثم نسكبه وفوقه اللحم.
  add: [rice 400 g]
  timer: 20
  skill: [absorb-rice]
  cue: يجف الماء.
