title: طاجن مكرونة باللحمة
aliases: [طاجن محلات الكشري, طاجن مكرونة باللحمة المفرومة, Egyptian Macaroni Tagen]
about: الطبق الثاني في محلات الكشري، يُخبز لكل زبون في طاجنه ويُقلب في الصحن.
course: main
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 50}
equipment: [فرن, طواجن صغيرة]
picture: short-pasta red
steps:
- do: نشوّح البصل والثوم واللحم في الزيت 10 دقائق.
  add: [onion 1 (مفروم), garlic 4 (مهروس), minced-beef 300 g, vegetable-oil 3 tbsp]
  timer: 10
  skill: [saute]
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم والماء والخل والملح والبهارات، ونغليها 12 دقيقة.
  add: [passata 2.5 cup, water 1.5 cup, vinegar 1 tbsp, salt 1.5 tsp, mixed-spice 1 tsp, cumin 0.5 tsp]
  timer: 12
  cue: تنضج الصلصة وتبقى خفيفة.
- do: نسلق المعكرونة 6 دقائق ونصفيها.
  add: [penne 400 g or gluten-free-pasta]
  timer: 6
  skill: [boil-pasta]
  cue: تبلغ نصف نضجها.
- do: نخلطها بالصلصة في الطواجن، ونخبزها في فرن مسخّن مسبقًا على 220 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: تتحمر أطرافها.
