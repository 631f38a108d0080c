title: سمكة حرة طرابلسية
aliases: [سمكة حرة, سمك حار بالطحينة, Samkeh Harra]
about: سمكة ميناء طرابلس، تُغطى بصلصة طحينة حارة بالكزبرة والجوز.
course: main
labels: [guests]
serves: 5
minutes: {prep: 20, cook: 45}
equipment: [فرن]
picture: whole-fish cream
steps:
- do: ندهن السمك بزيت الزيتون والكمون والملح، ونخبزه في فرن مسخَّن إلى 200 درجة 30 دقيقة.
  add: [sea-bass 1.5 kg (منظف), olive-oil 2 tbsp, cumin 1 tsp, salt 1.5 tsp]
  timer: 30
  skill: [bake]
  cue: ينفصل بسهولة عن الحسك.
- do: نقلّب الثوم والكزبرة والفلفل الحار في زيت الزيتون 3 دقائق.
  add: [garlic 8 (مهروس), cilantro 1 (مفرومة), red-chili 2 (مفروم), olive-oil 3 tbsp]
  timer: 3
  skill: [saute]
  cue: تفوح الرائحة.
- do: نخفق الطحينة بعصير الليمون والماء والملح، ونضيفها مع الجوز ونحرّك على نار هادئة 10 دقائق.
  add: [tahini 200 g or sunflower-seed-butter, lemon-juice 120 ml, water 1.5 cup, salt 0.75 tsp, walnut 60 g optional (مجروش)]
  timer: 10
  skill: [simmer]
  cue: تثخن الصلصة وتلمع.
- do: ننزع جلد السمك ونسكب الصلصة فوقه.
