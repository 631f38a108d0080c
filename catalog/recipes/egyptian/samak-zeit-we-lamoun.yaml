title: سمك بالزيت والليمون
aliases: [دنيس زيت وليمون إسكندراني, Alexandrian Oil and Lemon Fish]
about: طريقة مطاعم بحري في الإسكندرية، سمك أبيض يُخبز على البطاطس بلا صلصة.
course: main
serves: 4
minutes: {prep: 20, cook: 45}
equipment: [فرن, صينية]
picture: whole-fish yellow
steps:
- do: نقلّب البطاطس والبصل بزيت الزيتون والملح، ونخبزهما في فرن مسخّن مسبقًا على 210 درجات 18 دقيقة.
  add: [potato 3 (حلقات رقيقة), onion 1 (حلقات), olive-oil 2 tbsp, salt 0.5 tsp]
  timer: 18
  skill: [bake]
  cue: تبدأ البطاطس تلين.
- do: نخلط الثوم والكرفس والفلفل الحار وعصير الليمون وزيت الزيتون والكمون والملح، وندعك بها السمك.
  add: [garlic 7 (مهروس), celery 2 (مفروم), green-chili 1, lemon-juice 5 tbsp, olive-oil 4 tbsp, cumin 2 tsp, salt 1.5 tsp, sea-bream 1.3 kg (منظف ومشرّط)]
- do: نضعه فوق البطاطس مع تتبيلته والماء، ونخبزه 25 دقيقة.
  add: [water 0.5 cup]
  timer: 25
  cue: يبيضّ ويفارق شوكه.
