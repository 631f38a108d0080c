title: متبل الشمندر
aliases: [متبل شوندر, Beet Mutabbal]
about: متبل سوري وردي، يُبشر فيه الشمندر فتقابل حلاوته حموضة اللبن.
course: side
serves: 4
minutes: {prep: 12, cook: 45, wait: 20}
picture: dip pink
steps:
- do: نسلق الشمندر في ماء يغمره والقدر مغطاة 45 دقيقة.
  add: [beet 500 g, water]
  timer: 45
  skill: [boil]
  cue: يطرى حتى قلبه.
- do: نبرّده 20 دقيقة، ثم نقشّره ونبشره.
  wait: 20
  skill: [grate]
- do: نخلطه بالطحينة والزبادي والثوم وعصير الليمون والملح.
  add: [tahini 3 tbsp or sunflower-seed-butter, yogurt 120 g or soy-yogurt, garlic 1 (مهروس), lemon-juice 2 tbsp, salt 0.75 tsp]
- do: نفرده ونسقيه بزيت الزيتون.
  add: [olive-oil 1 tbsp]
