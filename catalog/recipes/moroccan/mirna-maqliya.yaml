title: الميرنا المقلية بالشرمولة
aliases: [الميرلان المقلي, حوت مقلي مغربي, Moroccan Fried Whiting]
about: سمك نازلي صغير مشرمل ومقلي، لا يغيب عن إفطار رمضان في مدن الساحل.
course: main
serves: 4
minutes: {prep: 15, cook: 16, wait: 30}
picture: whole-fish golden
steps:
- do: ندهن السمك بالثوم والكزبرة الخضراء والبهارات والملح وعصير الليمون، ونبرّده 30 دقيقة.
  add: [hake 1 kg (صغير منظف), garlic 4 (مهروس), cilantro 0.5 (مفرومة), paprika 2 tsp, cumin 2 tsp, salt 1.25 tsp, lemon-juice 3 tbsp]
  wait: 30
  skill: [marinate]
- do: نمرره في الدقيق وننفض الزائد.
  add: [flour 120 g or rice-flour]
- do: نقليه على دفعتين في زيت ساخن 4 دقائق لكل وجه، ونقدمه مع الليمون.
  add: [vegetable-oil 200 ml, lemon 1 optional]
  timer: 4
  skill: [pan-fry]
  cue: يذهّب ويبيضّ عند الشوكة.
