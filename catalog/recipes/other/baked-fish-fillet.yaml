title: سمك فيليه بالفرن
aliases: [صينية سمك فيليه بالبطاطس, فيليه سمك مشوي, فيليه هامور بالفرن, سمك فيليه بالليمون والثوم, Baked Fish Fillet]
about: شرائح سمك بلا شوك، تُخبز بالليمون والكمون فوق البطاطس.
course: main
serves: 4
minutes: {prep: 15, cook: 40}
equipment: [فرن, صينية]
picture: fillet golden
steps:
- do: نقلّب البطاطس والبصل بالزيت والملح، ونخبزهما في فرن مسخّن على 210 درجات 25 دقيقة.
  add: [potato 600 g (شرائح رقيقة), onion 1 (حلقات), olive-oil 2 tbsp, salt 0.5 tsp]
  timer: 25
  skill: [bake]
  cue: تدخل السكين في البطاطس بسهولة.
- do: نجفف السمك ونمسحه بخليط الزيت وعصير الليمون والثوم والكمون والبابريكا والملح.
  add: [white-fish-fillet 700 g, olive-oil 2 tbsp, lemon-juice 3 tbsp, garlic 4 (مهروس), cumin 1.5 tsp, paprika 1 tsp, salt 0.75 tsp]
- do: نضعه فوق البطاطس مع باقي تتبيلته، ونخبزه 13 دقيقة.
  timer: 13
  skill: [bake]
  cue: يعتم لحمه ويتفلق بالشوكة، أو يبلغ 63 درجة.
- do: ننثر البقدونس ونقدمه.
  add: [parsley 0.25 optional (مفروم)]
