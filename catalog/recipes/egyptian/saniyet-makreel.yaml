title: صينية ماكريل بالطماطم
aliases: [سمك ماكريل في الفرن, Egyptian Baked Mackerel]
about: سمك دسم رخيص تعدّله البيوت المصرية بالخل والثوم والطماطم.
course: main
serves: 4
minutes: {prep: 20, cook: 35, wait: 20}
equipment: [فرن, صينية]
picture: whole-fish red
steps:
- do: ندعك الماكريل بالثوم والخل والكمون والملح، ونبرّده 20 دقيقة.
  add: [mackerel 1.2 kg (منظف), garlic 8 (مهروس), vinegar 2 tbsp, cumin 1 tbsp, salt 1.5 tsp]
  wait: 20
  skill: [marinate]
- do: نفرش الصينية بالبصل والفلفل الرومي ونضع السمك فوقهما.
  add: [onion 2 (حلقات), green-bell-pepper 2 (حلقات)]
- do: نخلط الطماطم بالزيت وعصير الليمون والشطة والملح ونصبها عليه.
  add: [tomato 4 (مبشورة), vegetable-oil 2 tbsp, lemon-juice 2 tbsp, chili-powder 0.5 tsp, salt 0.5 tsp]
- do: نخبزه في فرن مسخّن مسبقًا على 210 درجات 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: يفارق شوكه وتثخن الصلصة.
