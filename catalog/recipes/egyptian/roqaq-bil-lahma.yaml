title: صينية رقاق باللحمة
aliases: [رقاق باللحمة المفرومة, Egyptian Roqaq Meat Pie]
about: رفيقة الفتة في عيد الأضحى، رقاق يابس يُسقى بالمرق ويُخبز على اللحم المعصّج.
course: main
labels: [ramadan, eid, guests]
serves: 6
minutes: {prep: 20, cook: 50}
equipment: [فرن, صينية مستديرة]
picture: pie golden triangle
steps:
- do: نعصّج اللحم مع البصل والملح والبهارات على نار متوسطة 15 دقيقة.
  add: [minced-beef 500 g, onion 2 (مفروم), salt 1 tsp, mixed-spice 1.5 tsp]
  timer: 15
  skill: [brown]
  cue: يجف ولا أثر للون الوردي.
- do: ندهن الصينية بالسمن، ونغمس نصف الرقاق ورقة ورقة في المرق الدافئ ونرصّه مع رش السمن.
  add: [ghee 100 g or vegetable-oil 80 ml, regag 400 g (رقاق مصري يابس), meat-stock 3 cup]
  skill: [layer]
- do: نفرد اللحم ونغطيه بباقي الرقاق بالطريقة نفسها، ونسقي الوجه بالحليب.
  add: [milk 0.5 cup or meat-stock]
- do: نخبزها في فرن مسخّن مسبقًا على 200 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: يتحمر الوجه وتقرمش الحواف.
