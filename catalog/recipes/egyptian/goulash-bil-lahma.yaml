title: جلاش باللحمة المفرومة
aliases: [صينية جلاش, جلاش حادق, Egyptian Goulash Pie]
about: رقائق جلاش تُسقى قبل الخبز بالحليب والبيض، فيلين قلبها ويقرمش وجهها.
course: main
labels: [classic, ramadan, kids]
serves: 6
minutes: {prep: 25, cook: 50}
equipment: [فرن, صينية]
picture: pie golden square
steps:
- do: نعصّج اللحم مع البصل والفلفل الرومي والملح والبهارات 14 دقيقة.
  add: [minced-beef 450 g, onion 1 (مفروم), green-bell-pepper 1 (مفروم), salt 1 tsp, mixed-spice 1 tsp]
  timer: 14
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نرصّ نصف الجلاش في الصينية وندهن كل ورقتين بالسمن، ثم نفرد اللحم ونكمل بالباقي.
  add: [filo 450 g, ghee 120 g or vegetable-oil 100 ml]
  skill: [filo]
- do: نقطّعه مربعات، ونخفق البيض بالحليب والملح ونصبه عليه.
  add: [egg 1 optional, milk 1 cup or meat-stock, salt 0.25 tsp]
- do: نخبزه في فرن مسخّن مسبقًا على 185 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: ينتفخ ويصير ذهبيًا.
