title: كويرات التمر بالزنجلان
aliases: [كرات التمر المغربية, Moroccan Date Balls]
about: حلوى بلا فرن من تمر الواحات، معطرة بالقرفة وماء الزهر.
course: sweet
serves: 8
minutes: {prep: 20, cook: 10}
picture: sweet-bites brown ball
steps:
- do: نبخّر التمر 10 دقائق ثم نهرسه.
  add: [date 400 g (منزوع النوى)]
  timer: 10
  skill: [steam, mash]
  cue: يلين تمامًا.
- do: نعجنه بالجوز والقرفة وماء الزهر.
  add: [walnut 80 g optional (مجروش), cinnamon 0.5 tsp, orange-blossom-water 2 tsp]
- do: نكوّره كرات صغيرة وندحرجها في السمسم.
  add: [sesame 70 g or desiccated-coconut]
  skill: [shape-balls]
