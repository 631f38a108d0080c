title: طاجين تونسي
aliases: [طاجين بالدجاج والجبن, طاجين معدنوس, Tunisian Tajine]
about: الطاجين في تونس قالب بيض مخبوز يُقطّع مربعات، ولا يشبه سميّه المغربي.
course: main
serves: 6
minutes: {prep: 20, cook: 60}
equipment: [فرن]
picture: omelette golden square
steps:
- do: نقلّب الدجاج والبصل في الزيت مع الكركم والتابل والملح، ونضيف الماء ونطبخه 15 دقيقة.
  add: [chicken-breast 350 g (مكعبات صغيرة), onion 1 (مفروم), olive-oil 2 tbsp, turmeric 0.5 tsp, tabil 2 tsp, salt 1 tsp, water 0.5 cup]
  timer: 15
  cue: يجف الماء ولا أثر للون الوردي.
- do: نحمّر البطاطس في الزيت 12 دقيقة ونتركها تفتر.
  add: [potato 2 (مكعبات صغيرة), vegetable-oil 4 tbsp]
  timer: 12
  skill: [pan-fry]
  cue: تلين وتصير ذهبية.
- do: نخفق البيض ونخلطه بالدجاج والبطاطس والجبن والبقدونس.
  add: [egg 8, emmental 120 g (مبشور) or vegan-cheese, parsley 1]
- do: نصبه في قالب مدهون بالزيت ونخبزه في فرن مسخّن على 180 درجة 30 دقيقة.
  add: [olive-oil 1 tbsp]
  timer: 30
  skill: [bake]
  cue: يتماسك وسطه وتخرج السكين نظيفة.
